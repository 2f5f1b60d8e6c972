import type {Cue} from '../../types/cue';
import {countStartedCues} from './cueTimeline';

/**
 * While playing, a line this recent counts as just restarted, so a second tap goes further back.
 */
const RESTART_WINDOW_MS = 700;

/** Returns the current line, or the line before it if the current one has only just started. */
export function findPreviousLine(cues: Cue[], timeMs: number, isPlaying: boolean): Cue | null {
  const latestStartMs = timeMs - (isPlaying ? RESTART_WINDOW_MS : 1);
  return cues[countStartedCues(cues, latestStartMs) - 1] ?? null;
}

export function findNextLine(cues: Cue[], timeMs: number): Cue | null {
  return cues[countStartedCues(cues, timeMs)] ?? null;
}
