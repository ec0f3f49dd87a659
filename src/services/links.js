/** Opens other apps. Each function rejects when no installed app handles its link. */
export function createLinks({ linking, platform }) {
  function navigateTo({ lat, lng }) {
    const destination = `${lat.toFixed(6)},${lng.toFixed(6)}`;
    return linking.openUrl(
      platform === 'ios'
        ? `maps://?daddr=${destination}&dirflg=d`
        : `geo:${destination}?q=${destination}`,
    );
  }

  return {
    navigateTo,
    call: (phone) => linking.openUrl(`tel:${phone.replace(/[^\d+]/g, '')}`),
    email: (address) => linking.openUrl(`mailto:${address}`),
    openUrl: (url) => linking.openUrl(url),
  };
}
