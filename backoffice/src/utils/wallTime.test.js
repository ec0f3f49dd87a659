import { resolveWallTime, toWallTime } from './wallTime';

const LOS_ANGELES = 'America/Los_Angeles';

test('resolves a time in the given zone', () => {
  expect(resolveWallTime({ date: '2027-01-12', time: '08:10' }, LOS_ANGELES)).toEqual({
    instant: '2027-01-12T16:10:00.000Z',
  });
});

test('resolves a time just after a clock change with the new offset', () => {
  expect(resolveWallTime({ date: '2027-03-14', time: '03:00' }, LOS_ANGELES).instant).toBe(
    '2027-03-14T10:00:00.000Z',
  );
});

test.each([
  [LOS_ANGELES, '2027-03-14', '02:30'],
  ['Australia/Lord_Howe', '2027-10-03', '02:15'],
  ['America/Havana', '2027-03-14', '00:00'],
])('refuses a time that %s skips', (timeZone, date, time) => {
  expect(resolveWallTime({ date, time }, timeZone)).toEqual({
    error: expect.stringContaining('skip'),
  });
});

test('refuses a repeated time without an offset', () => {
  const wallTime = { date: '2027-11-07', time: '01:30', offsetMin: null };
  expect(resolveWallTime(wallTime, LOS_ANGELES)).toEqual({
    error: expect.stringContaining('which of the two'),
  });
});

test.each(['2027-11-07T08:30:00.000Z', '2027-11-07T09:30:00.000Z'])(
  'round-trips %s, which is an occurrence of a repeated time',
  (instant) => {
    expect(resolveWallTime(toWallTime(instant, LOS_ANGELES), LOS_ANGELES)).toEqual({ instant });
  },
);

test('refuses a two-digit year', () => {
  expect(resolveWallTime({ date: '0027-01-12', time: '08:10' }, 'UTC').error).toMatch(/year/);
});

test('refuses a missing time', () => {
  expect(resolveWallTime({ date: '2027-01-12', time: '' }, 'UTC').error).toMatch(/a time/);
});
