/** Formats `count` with the matching noun form, as in "1 try" and "3 tries". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}
