import { searchItems } from './searchText';

const search = (items, query) => searchItems(items, query, (item) => item);

test('matches every word, ignoring order, case and accents', () => {
  expect(search(['Hôtel Central', 'Central Station'], 'central HOTEL')).toEqual(['Hôtel Central']);
});

test('lists items that start with the query first', () => {
  expect(search(['Airport Hotel', 'Hotel Nord'], 'hot')).toEqual(['Hotel Nord', 'Airport Hotel']);
});

test('returns every item for an empty query', () => {
  expect(search(['B', 'A'], '')).toEqual(['B', 'A']);
});
