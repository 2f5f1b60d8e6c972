import {clamp} from '../../utils/clamp';

/** A range of coordinates along one axis. */
export interface Interval {
  start: number;
  end: number;
}

/** Returns the center nearest to `center` at which a block of `size` lies within `bounds`. */
export function clampCenter(center: number, size: number, bounds: Interval): number {
  'worklet';
  const halfSize = Math.min(size, bounds.end - bounds.start) / 2;
  return clamp(center, bounds.start + halfSize, bounds.end - halfSize);
}

export interface Anchor {
  alignment: 'flex-start' | 'flex-end';
  minSize: number;
}

/**
 * Expresses `clampCenter` as layout, which needs no measurement and so places each cue correctly
 * in its first frame. A box of `minSize`, aligned to the nearer edge of `bounds`, is centered on
 * `center`. A larger block makes the box grow away from that edge.
 */
export function getAnchor(center: number, bounds: Interval): Anchor {
  'worklet';
  const distanceToStart = center - bounds.start;
  const distanceToEnd = bounds.end - center;
  return {
    alignment: distanceToStart < distanceToEnd ? 'flex-start' : 'flex-end',
    minSize: 2 * Math.max(0, Math.min(distanceToStart, distanceToEnd)),
  };
}
