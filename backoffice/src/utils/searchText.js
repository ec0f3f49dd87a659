const foldText = (text) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

/**
 * The `items` whose text contains every word of `query`, ignoring case and accents.
 * Items whose text starts with `query` come first.
 */
export function searchItems(items, query, getText) {
  const foldedQuery = foldText(query.trim());
  const words = foldedQuery.split(/\s+/);
  const matches = items
    .map((item) => ({ item, text: foldText(getText(item)) }))
    .filter(({ text }) => words.every((word) => text.includes(word)));
  const getRank = ({ text }) => (text.startsWith(foldedQuery) ? 0 : 1);
  return matches.sort((first, second) => getRank(first) - getRank(second)).map(({ item }) => item);
}

export const searchStops = (stops, query) =>
  searchItems(stops, query, ({ label, address }) => `${label} ${address}`);
