import type {Cue} from '../../types/cue';

/**
 * The times at which the shown cue changes, in ascending order. `shownCues[i]` is shown from
 * `boundariesMs[i]` to `boundariesMs[i + 1]`. Resolving overlaps once keeps lookups logarithmic.
 */
export interface CueTimeline {
  cues: Cue[];
  durationMs: number;
  boundariesMs: number[];
  shownCues: (Cue | null)[];
}

/** `cues` must be sorted by `startMs`. */
export function createCueTimeline(cues: Cue[]): CueTimeline {
  const boundariesMs: number[] = [];
  const shownCues: (Cue | null)[] = [];
  // The top of the stack is the shown cue. Cues below it can have ended already.
  const startedCues: Cue[] = [];

  function endCuesUntil(timeMs: number): void {
    let topCue = startedCues[startedCues.length - 1];
    while (topCue !== undefined && topCue.endMs <= timeMs) {
      const {endMs} = topCue;
      while (topCue !== undefined && topCue.endMs <= endMs) {
        startedCues.pop();
        topCue = startedCues[startedCues.length - 1];
      }
      boundariesMs.push(endMs);
      shownCues.push(topCue ?? null);
    }
  }

  for (const cue of cues) {
    endCuesUntil(cue.startMs);
    startedCues.push(cue);
    boundariesMs.push(cue.startMs);
    shownCues.push(cue);
  }
  endCuesUntil(Infinity);
  return {cues, durationMs: boundariesMs[boundariesMs.length - 1] ?? 0, boundariesMs, shownCues};
}

/** Binary search: counts the leading `items` that satisfy `isBefore`. */
function countLeading<Item>(items: Item[], isBefore: (item: Item) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(items[middle] as Item)) low = middle + 1;
    else high = middle;
  }
  return low;
}

export interface CueLookup {
  /** The last cue with `startMs <= timeMs < endMs`. */
  cue: Cue | null;
  /** Infinity after the last cue. */
  nextBoundaryMs: number;
}

export function lookUpCue({boundariesMs, shownCues}: CueTimeline, timeMs: number): CueLookup {
  const passedCount = countLeading(boundariesMs, boundaryMs => boundaryMs <= timeMs);
  return {
    cue: shownCues[passedCount - 1] ?? null,
    nextBoundaryMs: boundariesMs[passedCount] ?? Infinity,
  };
}

export function countStartedCues(cues: Cue[], timeMs: number): number {
  return countLeading(cues, cue => cue.startMs <= timeMs);
}
