import type {Interval} from './overlayPosition';

/**
 * `stacked` has a row for each group of controls. `wide` puts offset and font size beside the
 * transport buttons. `compact` moves them into Player options.
 */
export type ControlsVariant = 'stacked' | 'wide' | 'compact';

const MIN_CONTROLS_HEIGHT: Record<ControlsVariant, number> = {
  stacked: 344,
  wide: 180,
  compact: 142,
};
const MIN_TEXT_HEIGHT: Record<ControlsVariant, number> = {stacked: 150, wide: 110, compact: 0};
const MIN_WIDE_WIDTH = 660;

export interface PlayerLayout {
  variant: ControlsVariant;
  controls: Interval;
  /** What remains for the text while the controls show. */
  text: Interval;
}

interface LayoutInput {
  /** The horizontal size and the vertical range of the safe area. */
  width: number;
  bounds: Interval;
  textCenter: number;
  /** The height to keep free for a typical cue. A taller one is moved or shrunk, never covered. */
  textHeight: number;
}

function selectVariant(width: number, height: number): ControlsVariant {
  const fits = (variant: ControlsVariant) =>
    height >= MIN_CONTROLS_HEIGHT[variant] + MIN_TEXT_HEIGHT[variant];
  if (fits('stacked')) return 'stacked';
  return width >= MIN_WIDE_WIDTH && fits('wide') ? 'wide' : 'compact';
}

/** Gives the controls the larger free area above or below the text. */
export function getPlayerLayout({
  width,
  bounds,
  textCenter,
  textHeight,
}: LayoutInput): PlayerLayout {
  const {start, end} = bounds;
  const variant = selectVariant(width, end - start);
  const spaceAbove = textCenter - start;
  const spaceBelow = end - textCenter;
  // Text that is centered near an edge extends inward by its full height.
  const textExtent = Math.max(Math.min(spaceAbove, spaceBelow) + textHeight / 2, textHeight);
  const height = Math.min(
    Math.max(end - start - textExtent, MIN_CONTROLS_HEIGHT[variant]),
    end - start,
  );

  return spaceAbove >= spaceBelow
    ? {variant, controls: {start, end: start + height}, text: {start: start + height, end}}
    : {variant, controls: {start: end - height, end}, text: {start, end: end - height}};
}
