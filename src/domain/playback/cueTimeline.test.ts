import fc from 'fast-check';
import {createCues} from '../../../tests/support/factories';
import {createCueTimeline, lookUpCue} from './cueTimeline';

const cuesArbitrary = fc
  .array(fc.tuple(fc.nat(40), fc.integer({min: 1, max: 20})), {maxLength: 15})
  .map(spans =>
    createCues(
      spans
        .toSorted(([first], [second]) => first - second)
        .map(([start, length]) => [start, start + length]),
    ),
  );
const timeArbitrary = fc.integer({min: -2, max: 62});

test('a long cue shows again after a short one inside it ends', () => {
  const timeline = createCueTimeline(
    createCues([
      [0, 9000, 'Long'],
      [2000, 3000, 'Short'],
    ]),
  );

  expect([1999, 2000, 3000, 9000].map(timeMs => lookUpCue(timeline, timeMs).cue?.text)).toEqual([
    'Long',
    'Short',
    'Long',
    undefined,
  ]);
});

test('a lookup equals a linear scan', () => {
  fc.assert(
    fc.property(cuesArbitrary, timeArbitrary, (cues, timeMs) => {
      const expectedCue = cues.findLast(cue => cue.startMs <= timeMs && timeMs < cue.endMs) ?? null;
      expect(lookUpCue(createCueTimeline(cues), timeMs).cue).toBe(expectedCue);
    }),
  );
});

test('the cue does not change before the next boundary', () => {
  fc.assert(
    fc.property(cuesArbitrary, timeArbitrary, (cues, timeMs) => {
      const timeline = createCueTimeline(cues);
      const {cue, nextBoundaryMs} = lookUpCue(timeline, timeMs);
      expect(nextBoundaryMs).toBeGreaterThan(timeMs);
      for (let laterMs = timeMs; laterMs < Math.min(nextBoundaryMs, 63); laterMs += 1) {
        expect(lookUpCue(timeline, laterMs).cue).toBe(cue);
      }
    }),
  );
});

test('the duration is the latest end', () => {
  fc.assert(
    fc.property(cuesArbitrary, cues => {
      expect(createCueTimeline(cues).durationMs).toBe(Math.max(0, ...cues.map(cue => cue.endMs)));
    }),
  );
});
