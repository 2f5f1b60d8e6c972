import {
  createTransport,
  endIfFinished,
  getEffectiveTimeMs,
  getPositionMs,
  pause,
  play,
  setOffset,
  setPlaybackRate,
  skipBy,
  syncTo,
} from './transport';

function createAt(positionMs: number, offsetMs = 0) {
  return createTransport({positionMs, offsetMs, playbackRate: 1}, 60_000);
}

test.each([
  [0, 'idle'],
  [1000, 'paused'],
  [60_000, 'ended'],
])('opens at %i ms as %s', (positionMs, expectedStatus) => {
  expect(createAt(positionMs).status).toBe(expectedStatus);
});

test('derives the position from the time since play', () => {
  expect(getPositionMs(play(createAt(1000), 500), 3500)).toBe(4000);
});

test('does not count the time spent paused', () => {
  const resumed = play(pause(play(createAt(0), 0), 2000), 50_000);

  expect(getPositionMs(resumed, 51_000)).toBe(3000);
});

test('ends on reaching the duration', () => {
  expect(endIfFinished(play(createAt(0), 0), 60_000)).toMatchObject({
    status: 'ended',
    anchorPositionMs: 60_000,
  });
});

test('restarts at 0 on play from ended', () => {
  expect(play(createAt(60_000), 0)).toMatchObject({status: 'playing', anchorPositionMs: 0});
});

test('pauses on a skip back from ended', () => {
  expect(skipBy(createAt(60_000), -5000, 0)).toMatchObject({
    status: 'paused',
    anchorPositionMs: 55_000,
  });
});

test('keeps playing through a skip', () => {
  expect(getPositionMs(skipBy(play(createAt(0), 0), 5000, 1000), 2000)).toBe(7000);
});

test('extends the timeline by a negative offset', () => {
  expect(getPositionMs(skipBy(createAt(60_000, -2000), 5000, 0), 0)).toBe(62_000);
});

test.each([600_000, -600_000])('limits the offset to %i ms', limitMs => {
  expect(setOffset(createAt(0), limitMs * 2, 0).offsetMs).toBe(limitMs);
});

test('applies a new rate only from the moment of the change', () => {
  expect(getPositionMs(setPlaybackRate(play(createAt(0), 0), 2, 10_000), 11_000)).toBe(12_000);
});

test('syncs to a line that starts before the offset', () => {
  expect(getEffectiveTimeMs(syncTo(createAt(0, 5000), 1000, 0), 0)).toBe(1000);
});
