import fc from 'fast-check';
import {clampCenter, getAnchor} from './overlayPosition';

/** A center anywhere, and a block that fits its bounds. */
const placementArbitrary = fc
  .record({
    start: fc.nat(60),
    size: fc.nat(400),
    slack: fc.nat(600),
    center: fc.integer({min: -100, max: 1200}),
  })
  .map(({start, size, slack, center}) => ({
    center,
    size,
    bounds: {start, end: start + size + slack},
  }));

test('the clamped block stays on screen', () => {
  fc.assert(
    fc.property(placementArbitrary, ({center, size, bounds}) => {
      const clampedCenter = clampCenter(center, size, bounds);
      expect(clampedCenter - size / 2).toBeGreaterThanOrEqual(bounds.start);
      expect(clampedCenter + size / 2).toBeLessThanOrEqual(bounds.end);
    }),
  );
});

test('the anchor box lays the block out at its clamped center', () => {
  fc.assert(
    fc.property(placementArbitrary, ({center, size, bounds}) => {
      const {alignment, minSize} = getAnchor(center, bounds);
      const halfBoxSize = Math.max(minSize, size) / 2;
      const boxCenter =
        alignment === 'flex-start' ? bounds.start + halfBoxSize : bounds.end - halfBoxSize;
      expect(boxCenter).toBe(clampCenter(center, size, bounds));
    }),
  );
});

test('a block larger than its bounds is centered in them', () => {
  expect(clampCenter(10, 500, {start: 0, end: 200})).toBe(100);
});
