import type {Cue} from '../../types/cue';
import {countStartedCues, lookUpCue} from './cueTimeline';
import type {CueTimeline} from './cueTimeline';
import {getEndMs, getPositionMs} from './transport';
import type {Transport} from './transport';

/** What the Player shows at one instant. */
export interface Frame {
  cue: Cue | null;
  secondaryCue: Cue | null;
  /** The index of the last cue that has started, or -1. */
  lineIndex: number;
  /** Rounded down to a second, as the scrubber prints it. */
  displayedPositionMs: number;
}

export interface Tracks {
  primary: CueTimeline;
  secondary: CueTimeline | null;
  /** Added to the primary's effective time. */
  secondaryOffsetMs: number;
}

/** Returns the frame at `nowMs`, and for how much real time it stays valid during playback. */
export function computeFrame(
  tracks: Tracks,
  transport: Transport,
  nowMs: number,
): {frame: Frame; validForMs: number} {
  const positionMs = getPositionMs(transport, nowMs);
  const timeMs = positionMs + transport.offsetMs;
  const secondaryTimeMs = timeMs + tracks.secondaryOffsetMs;
  const primary = lookUpCue(tracks.primary, timeMs);
  const secondary = tracks.secondary && lookUpCue(tracks.secondary, secondaryTimeMs);
  const displayedPositionMs = positionMs - (positionMs % 1000);

  const timeToChangeMs = Math.min(
    primary.nextBoundaryMs - timeMs,
    (secondary?.nextBoundaryMs ?? Infinity) - secondaryTimeMs,
    displayedPositionMs + 1000 - positionMs,
    getEndMs(transport) - positionMs,
  );
  return {
    frame: {
      cue: primary.cue,
      secondaryCue: secondary?.cue ?? null,
      lineIndex: countStartedCues(tracks.primary.cues, timeMs) - 1,
      displayedPositionMs,
    },
    validForMs: timeToChangeMs / transport.playbackRate,
  };
}
