import { createFixTimeline } from './fixTimeline';

/** Adds each callback's fix times, and returns the times of the accepted fixes. All in seconds. */
function addCallbacks(...callbacks) {
  const timeline = createFixTimeline();
  return callbacks
    .flatMap((times) => timeline.addCallback(times.map((timeS) => ({ timestamp: timeS * 1000 }))))
    .map((fix) => fix.timestamp / 1000);
}

test('the fixes of a callback are sorted and deduplicated', () => {
  expect(addCallbacks([3, 1, 2, 1])).toEqual([1, 2, 3]);
});

test('an overlapping callback adds only its new fixes', () => {
  expect(addCallbacks([1, 2], [2, 3])).toEqual([1, 2, 3]);
});

test('an old callback that repeats is no clock step', () => {
  expect(addCallbacks([600], [1], [1], [1])).toEqual([600]);
});

test('old callbacks between new ones are no clock step', () => {
  expect(addCallbacks([600], [1], [2], [601], [3], [602])).toEqual([600, 601, 602]);
});

test('a replay of the latest callbacks is no clock step', () => {
  expect(addCallbacks([5], [10], [15], [5], [10], [15])).toEqual([5, 10, 15]);
});

test('after the clock is set back, every fix continues the timeline', () => {
  expect(addCallbacks([600], [1], [2], [3], [4])).toEqual([600, 610, 611, 612, 613]);
});
