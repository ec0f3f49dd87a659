const padTwoDigits = (value) => String(value).padStart(2, '0');

/** "0 min", "45 s", "23 min", "2 h", "14 h 05". */
export function formatDuration(durationS) {
  if (durationS >= 1 && durationS < 60) return `${Math.floor(durationS)} s`;
  const totalMinutes = Math.round(durationS / 60);
  if (totalMinutes < 60) return `${totalMinutes} min`;
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return minutes === 0 ? `${hours} h` : `${hours} h ${padTwoDigits(minutes)}`;
}

/** A running timer: "14:08", "1:14:08". A negative `elapsedS` is shown as zero. */
export function formatElapsedTime(elapsedS) {
  const totalSeconds = Math.max(0, Math.floor(elapsedS));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** "in 53 min", "in 6 h", "now", "8 min ago"; null when `time` is a day or more from `now`. */
export function formatRelativeTime(time, now) {
  const signedMinutes = Math.ceil((new Date(time) - now) / 60_000);
  const minutes = Math.abs(signedMinutes);
  if (minutes === 0) return 'now';
  if (minutes >= 24 * 60) return null;
  const amount = minutes < 180 ? formatDuration(minutes * 60) : `${Math.round(minutes / 60)} h`;
  return signedMinutes > 0 ? `in ${amount}` : `${amount} ago`;
}
