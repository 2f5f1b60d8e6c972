import type {Cue} from '../../types/cue';

/**
 * Moves `cues` to the real times at which they show when playback starts at position 0 with
 * `offsetMs` and `playbackRate`. Cues that would end before 0 are dropped.
 */
export function retimeCues(cues: Cue[], offsetMs: number, playbackRate: number): Cue[] {
  const retime = (timeMs: number) => Math.max(0, Math.round((timeMs - offsetMs) / playbackRate));
  return cues
    .map(cue => ({...cue, startMs: retime(cue.startMs), endMs: retime(cue.endMs)}))
    .filter(cue => cue.endMs > cue.startMs);
}
