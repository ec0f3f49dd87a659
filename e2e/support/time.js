export const getTimeFromNow = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();

/** A time zone in which it is now between 8:00 and 9:00, so that "today" never ends during a test. */
export function getMorningTimeZone() {
  const offsetHours = ((8 - new Date().getUTCHours() + 36) % 24) - 12;
  // The sign in these names is the opposite of the UTC offset's.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}
