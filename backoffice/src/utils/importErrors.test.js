import { formatRowList, getUnknownStops } from './importErrors';

test('groups unknown stops by name, ignoring case', () => {
  const errors = [
    { code: 'unknown_stop', row: 2, value: 'Ferry Terminal' },
    { code: 'invalid_value', row: 3, value: '03/04/2027' },
    { code: 'unknown_stop', row: 4, value: 'ferry terminal ' },
  ];
  expect(getUnknownStops(errors)).toEqual([{ name: 'Ferry Terminal', rows: [2, 4] }]);
});

test('shortens a long list of rows', () => {
  expect(formatRowList([2, 3, 4, 5, 6, 7, 8])).toBe('Rows 2, 3, 4, 5, 6 and 2 more');
});
