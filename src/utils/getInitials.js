/** Returns the first letters of the first and last words of `name`. */
export function getInitials(name) {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(([firstCharacter]) => firstCharacter.toUpperCase());
  return initials.length > 1 ? initials[0] + initials.at(-1) : initials[0];
}
