import { buildFix } from '../../test/builders';
import { getSamplingRule, sampleFix } from './sampler';

const lastPoint = buildFix({ timestamp: 0 });
const backgroundRule = getSamplingRule(false);

test.each([
  [50, true],
  [50.1, false],
  [0, false],
  [null, false],
])('a fix with accuracy %s m is kept: %s', (accuracyM, isKept) => {
  expect(sampleFix(null, buildFix({ accuracyM }), backgroundRule) !== null).toBe(isKept);
});

test.each([
  { isForeground: true, timestamp: 9999, northM: 19, isKept: false },
  { isForeground: true, timestamp: 10000, northM: 1, isKept: true },
  { isForeground: true, timestamp: 1000, northM: 21, isKept: true },
  { isForeground: false, timestamp: 14999, northM: 24, isKept: false },
  { isForeground: false, timestamp: 15000, northM: 1, isKept: true },
  { isForeground: false, timestamp: 1000, northM: 26, isKept: true },
])(
  'foreground $isForeground: a fix after $timestamp ms and $northM m is kept: $isKept',
  ({ isForeground, isKept, ...fields }) => {
    const point = sampleFix(lastPoint, buildFix(fields), getSamplingRule(isForeground));

    expect(point !== null).toBe(isKept);
  },
);

test('the background interval comes from the configuration', () => {
  expect(getSamplingRule(false, 30).intervalMs).toBe(30000);
});

test('a fix that is not newer than the last point is dropped', () => {
  expect(sampleFix(lastPoint, buildFix({ timestamp: 0, northM: 100 }), backgroundRule)).toBeNull();
});

test('a parked fix repeats the last coordinates with its own time', () => {
  const fix = buildFix({ timestamp: 15000, northM: 30, speedMps: 0.2 });

  expect(sampleFix(lastPoint, fix, backgroundRule)).toMatchObject({
    lat: lastPoint.lat,
    timestamp: 15000,
  });
});

test('drift while parked does not count as displacement', () => {
  const fix = buildFix({ timestamp: 2000, northM: 30, speedMps: 0 });

  expect(sampleFix(lastPoint, fix, backgroundRule)).toBeNull();
});

test('a fix 50 m away is not parked, even with a speed of 0', () => {
  const fix = buildFix({ timestamp: 5000, northM: 51, speedMps: 0 });

  expect(sampleFix(lastPoint, fix, backgroundRule)).toBe(fix);
});

test('a fix with an unknown speed is not parked', () => {
  const fix = buildFix({ timestamp: 5000, northM: 30, speedMps: null });

  expect(sampleFix(lastPoint, fix, backgroundRule)).toBe(fix);
});
