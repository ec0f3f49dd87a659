import { getTripListParams, isRangeReversed, parseTripFilters } from './tripFilters';

const NOW = Date.parse('2027-03-14T05:00:00Z');

const parseQuery = (query) => parseTripFilters(new URLSearchParams(query));
const getParams = (query) => getTripListParams(parseQuery(query), 'America/Los_Angeles', NOW);

test('starts at the operator’s midnight by default', () => {
  expect(getParams('')).toEqual({ from: '2027-03-13T08:00:00.000Z', order: 'asc' });
});

test('spans 23 hours on a day whose clocks go forward', () => {
  expect(getParams('period=tomorrow')).toMatchObject({
    from: '2027-03-14T08:00:00.000Z',
    to: '2027-03-15T07:00:00.000Z',
  });
});

test('includes the last day of a custom range', () => {
  expect(getParams('period=custom&firstDate=2027-01-01&lastDate=2027-01-31')).toMatchObject({
    from: '2027-01-01T08:00:00.000Z',
    to: '2027-02-01T08:00:00.000Z',
  });
});

test('leaves a custom range open where its date is missing', () => {
  expect(getParams('period=custom')).toEqual({ order: 'asc' });
});

test('searches all dates unless a period is chosen', () => {
  expect(getParams('search=B-17')).toEqual({ q: 'B-17', order: 'desc' });
});

test('detects a reversed range', () => {
  const filters = parseQuery('period=custom&firstDate=2027-02-01&lastDate=2027-01-31');
  expect(isRangeReversed(filters)).toBe(true);
});
