import {inferPlaybackRate} from './inferPlaybackRate';
import {RATE_PRESETS} from './playbackRates';

const BROADCAST_RATE = 25 / (24_000 / 1001);

function createSync(timeMs: number, rate: number, errorMs = 0) {
  return {timeMs: timeMs + errorMs, cueStartMs: timeMs * rate};
}

function inferFrom(intervalMs: number, rate: number, errorMs = 0, currentRate = 1) {
  return inferPlaybackRate(
    [createSync(0, rate), createSync(intervalMs, rate, errorMs)],
    currentRate,
  );
}

test.each(RATE_PRESETS.slice(1))('infers "$name" from syncs half an hour apart', preset => {
  expect(inferFrom(1_800_000, preset.playbackRate)).toBe(preset);
});

test('infers the common broadcast preset from two minutes and an imprecise tap', () => {
  expect(inferFrom(120_000, BROADCAST_RATE, 200)?.playbackRate).toBe(BROADCAST_RATE);
});

test('infers nothing from less than two minutes', () => {
  expect(inferFrom(119_999, BROADCAST_RATE)).toBeNull();
});

test('infers nothing from reaction time alone', () => {
  expect(inferFrom(300_000, 1, 600)).toBeNull();
});

test('infers nothing from a jump that no preset explains', () => {
  expect(inferFrom(300_000, 1.5)).toBeNull();
});

test('suggests Normal when a preset is causing the drift', () => {
  expect(inferFrom(300_000, 1, 0, BROADCAST_RATE)?.name).toBe('Normal');
});

test('measures from the sync that corrected a mistaken one', () => {
  const syncs = [
    {timeMs: 0, cueStartMs: 90_000},
    createSync(4000, BROADCAST_RATE),
    createSync(200_000, BROADCAST_RATE),
  ];

  expect(inferPlaybackRate(syncs, 1)?.playbackRate).toBe(BROADCAST_RATE);
});
