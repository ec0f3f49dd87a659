/** Opens other apps. Each function rejects when no installed app handles its link. */
export function createLinks({ linking, platform }) {
  function openNavigation({ lat, lng }) {
    const destination = `${lat.toFixed(6)},${lng.toFixed(6)}`;
    return linking.openUrl(
      platform === 'ios'
        ? `maps://?daddr=${destination}&dirflg=d`
        : `geo:${destination}?q=${destination}`,
    );
  }

  return {
    openNavigation,
    openDialer: (phone) => linking.openUrl(`tel:${phone.replace(/[^\d+]/g, '')}`),
    openMailApp: (address) => linking.openUrl(`mailto:${address}`),
    openUrl: (url) => linking.openUrl(url),
  };
}
