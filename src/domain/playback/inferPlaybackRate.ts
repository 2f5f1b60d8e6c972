import {findNearestPreset, RATE_PRESETS} from './playbackRates';
import type {RatePreset} from './playbackRates';

const MIN_SYNC_INTERVAL_MS = 120_000;
/** How much the viewer's reaction time differs between two taps: typically, and at most. */
const TYPICAL_TAP_ERROR_MS = 300;
const MAX_TAP_ERROR_MS = 1000;

/** The viewer reported that the line at `cueStartMs` was spoken at the monotonic `timeMs`. */
export interface LineSync {
  cueStartMs: number;
  timeMs: number;
}

/**
 * Returns the preset that explains the drift up to the last of `syncs`, or null if `currentRate`
 * does or if none does. `syncs` must be in time order, with no pause or seek between them.
 */
export function inferPlaybackRate(syncs: LineSync[], currentRate: number): RatePreset | null {
  const lastSync = syncs.at(-1);
  if (!lastSync) return null;
  // Of the syncs that are old enough, the latest: it may have corrected a mistaken one.
  const baseSync = syncs
    .filter(sync => lastSync.timeMs - sync.timeMs >= MIN_SYNC_INTERVAL_MS)
    .at(-1);
  if (!baseSync) return null;

  const realMs = lastSync.timeMs - baseSync.timeMs;
  const subtitleMs = lastSync.cueStartMs - baseSync.cueStartMs;
  const getErrorMs = (rate: number) => Math.abs(realMs * rate - subtitleMs);
  // Over a few minutes, taps cannot tell 23.976 from 24 fps, so the more common preset wins.
  const preset =
    RATE_PRESETS.find(({playbackRate}) => getErrorMs(playbackRate) <= TYPICAL_TAP_ERROR_MS) ??
    findNearestPreset(subtitleMs / realMs);
  const isDrifting = getErrorMs(currentRate) > MAX_TAP_ERROR_MS;
  return isDrifting && getErrorMs(preset.playbackRate) <= MAX_TAP_ERROR_MS ? preset : null;
}
