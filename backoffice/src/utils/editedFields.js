/** The entries of `fields` whose primitive value differs from that in `original`. */
export function getEditedFields(original, fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => value !== original[name]),
  );
}
