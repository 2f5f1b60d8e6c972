import fc from 'fast-check';
import {getPlayerLayout} from './playerLayout';

function layOut(width: number, height: number, overlayY = 0.85) {
  return getPlayerLayout({
    width,
    bounds: {start: 0, end: height},
    textCenter: overlayY * height,
    textHeight: 80,
  });
}

test.each([
  [390, 844, 'stacked'],
  [320, 540, 'stacked'],
  [750, 370, 'wide'],
  [390, 400, 'compact'],
  [390, 240, 'compact'],
])('%i x %i gets the %s controls', (width, height, expectedVariant) => {
  expect(layOut(width, height).variant).toBe(expectedVariant);
});

test('the controls go below text that is in the upper half', () => {
  expect(layOut(390, 844, 0.1).controls.end).toBe(844);
});

test('the controls and the text share the height without overlapping', () => {
  fc.assert(
    fc.property(fc.integer({min: 200, max: 1200}), fc.nat(100), (height, percent) => {
      const {controls, text} = layOut(390, height, percent / 100);
      const [upper, lower] = controls.start === 0 ? [controls, text] : [text, controls];
      expect([upper.start, upper.end, lower.end]).toEqual([0, lower.start, height]);
      expect(text.end).toBeGreaterThan(text.start);
    }),
  );
});
