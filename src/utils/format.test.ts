import {
  formatCompactNumber,
  formatCount,
  formatDuration,
  formatElapsedTime,
  formatTime,
} from './format';

test.each([
  [0, '0:00:00'],
  [10_999, '0:00:10'],
  [7_144_000, '1:59:04'],
])('formatTime(%i) is %s', (timeMs, expected) => {
  expect(formatTime(timeMs)).toBe(expected);
});

test.each([
  [5000, '0:05'],
  [90_000, '1:30'],
  [600_000, '10:00'],
  [3_600_000, '1:00:00'],
])('formatElapsedTime(%i) is %s', (timeMs, expected) => {
  expect(formatElapsedTime(timeMs)).toBe(expected);
});

test.each([
  [9000, '9 s'],
  [59_700, '1 min'],
  [3_590_000, '1 h'],
  [7_144_000, '1 h 59 min'],
])('formatDuration(%i) is %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [1, '1 cue'],
  [1284, '1,284 cues'],
])('formatCount(%i) is %s', (count, expected) => {
  expect(formatCount(count, 'cue')).toBe(expected);
});

test.each([
  [870, '870'],
  [48_200, '48.2K'],
  [999_990, '1M'],
])('formatCompactNumber(%i) is %s', (value, expected) => {
  expect(formatCompactNumber(value)).toBe(expected);
});
