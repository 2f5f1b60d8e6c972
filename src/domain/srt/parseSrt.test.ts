import fc from 'fast-check';
import {MAX_FILE_SIZE_BYTES} from '../../types/limits';
import {stripMarkup} from './markup';
import {parseSrt} from './parseSrt';
import {serializeSrt} from './serializeSrt';

const FIRST_TIMING = '00:00:01,000 --> 00:00:02,000';
const SECOND_TIMING = '00:00:03,000 --> 00:00:04,500';
const CLEAN = `1\n${FIRST_TIMING}\nHello\nthere\n\n2\n${SECOND_TIMING}\nGoodbye\n`;

function parseToPlainText(source: string) {
  const {cues, ...rest} = parseSrt(source);
  return {...rest, cues: cues.map(cue => ({...cue, text: stripMarkup(cue.text)}))};
}

function getTexts(source: string): string[] {
  return parseToPlainText(source).cues.map(cue => cue.text);
}

test('reads a clean file', () => {
  expect(parseSrt(CLEAN)).toEqual({
    cues: [
      {index: 0, startMs: 1000, endMs: 2000, text: 'Hello\nthere'},
      {index: 1, startMs: 3000, endMs: 4500, text: 'Goodbye'},
    ],
    durationMs: 4500,
    skippedBlockCount: 0,
  });
});

test.each([
  ['CRLF', CLEAN.replaceAll('\n', '\r\n')],
  ['CR', CLEAN.replaceAll('\n', '\r')],
  ['CR CR LF', CLEAN.replaceAll('\n', '\r\r\n')],
  ['mixed line ends', CLEAN.replace('Hello\n', 'Hello\r').replace('there\n', 'there\r\n')],
  ['a blank line after every line', CLEAN.replaceAll('\n', '\n\n')],
  ['byte order marks', `\ufeff${CLEAN.replace('\n2\n', '\n\ufeff2\n')}`],
  ['trailing spaces', CLEAN.replaceAll('\n', ' \t\n')],
  ['indentation', CLEAN.replaceAll('\n', '\n  ')],
  ['a title above the first cue', `Harbor\nSubtitles\n\n${CLEAN}`],
  ['no indexes', CLEAN.replace(/^\d\n/gm, '')],
  ['wrong indexes', CLEAN.replace(/^\d$/gm, '#77.')],
  ['no blank lines', CLEAN.replace('\n\n', '\n')],
  ['extra blank lines', CLEAN.replace('\n\n', '\n\n \n\n')],
  ['a blank line between index and timing', CLEAN.replace('\n2\n', '\n2\n\n')],
  ['a blank line between timing and text', CLEAN.replace('\nGoodbye', '\n\nGoodbye')],
  ['no final line end', CLEAN.trimEnd()],
  ['a DOS end marker', `${CLEAN}\n\x1a`],
  ['NUL padding', `${CLEAN}\0\0\0`],
  ['dots before the milliseconds', CLEAN.replaceAll(',', '.')],
  ['one-digit hours', CLEAN.replaceAll('00:00:', '0:00:')],
  ['short or missing milliseconds', CLEAN.replaceAll(',000', '').replace(',500', ',5')],
  ['no spaces around the arrow', CLEAN.replaceAll(' --> ', '-->')],
  ['coordinates', CLEAN.replace(',500', ',500 X1:10 X2:20 Y1:30 Y2:40')],
])('reads a file with %s as the clean file', (_description, source) => {
  expect(parseToPlainText(source)).toEqual(parseToPlainText(CLEAN));
});

test.each([
  ['before an index', `1\n${FIRST_TIMING}\n1984\n\n2\n${SECOND_TIMING}\nEnd`],
  ['without a blank line', `1\n${FIRST_TIMING}\n1984\n2\n${SECOND_TIMING}\nEnd`],
  ['without indexes', `${FIRST_TIMING}\n1984\n\n${SECOND_TIMING}\nEnd`],
  ['without indexes or blank lines', `${FIRST_TIMING}\n1984\n${SECOND_TIMING}\nEnd`],
])('keeps text that is only a number %s', (_description, source) => {
  expect(getTexts(source)).toEqual(['1984', 'End']);
});

test('keeps dialogue that contains an arrow', () => {
  expect(getTexts(`1\n${FIRST_TIMING}\nParis --> Lyon`)).toEqual(['Paris --> Lyon']);
});

test.each([
  ['no timing line', '9\nLost'],
  ['an unreadable time', '9\n00:00:05,000 --> 00:00:0G,000\nLost'],
  ['a short arrow', '9\n00:00:05,000 -> 00:00:06,000\nLost'],
  ['a negative time', '9\n-00:00:05,000 --> 00:00:06,000\nLost'],
  ['an end at its start', '9\n00:00:05,000 --> 00:00:05,000\nLost'],
  ['an end before its start', '9\n00:00:05,000 --> 00:00:04,000\nLost'],
  ['an absurd time', `9\n00:00:05,000 --> ${'9'.repeat(400)}:00:00,000\nLost`],
])('skips and counts a block with %s', (_description, block) => {
  expect(parseToPlainText(`${CLEAN}\n${block}\n`)).toEqual({
    ...parseToPlainText(CLEAN),
    skippedBlockCount: 1,
  });
});

test.each(['', '<i> </i>', '{\\an8}', '&nbsp;'])('drops a cue whose text is %j', text => {
  const {cues, skippedBlockCount} = parseSrt(
    `1\n${FIRST_TIMING}\n${text}\n\n2\n${SECOND_TIMING}\nEnd`,
  );

  expect({cueCount: cues.length, skippedBlockCount}).toEqual({cueCount: 1, skippedBlockCount: 0});
});

test('takes the duration from the latest end, wherever it is', () => {
  expect(parseSrt(`1\n00:00:00,000 --> 00:01:00,000\nLong\n\n${CLEAN}`).durationMs).toBe(60_000);
});

test('never throws, and returns sorted and indexed cues', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      '\n',
      '\n\n',
      '\r',
      '-->',
      '<i>',
      '{\\',
      '&',
      '1',
      `\n${FIRST_TIMING}\n`,
      `\n${SECOND_TIMING}\n`,
    ),
    fc.string({unit: 'binary', maxLength: 6}),
  );
  fc.assert(
    fc.property(fc.array(fragment, {maxLength: 60, size: 'max'}), fragments => {
      const {cues} = parseSrt(fragments.join(''));
      const startTimes = cues.map(cue => cue.startMs);
      expect(startTimes).toEqual(startTimes.toSorted((first, second) => first - second));
      expect(cues.map(cue => cue.index)).toEqual([...cues.keys()]);
    }),
  );
});

test('reads back what serializeSrt writes', () => {
  const cue = fc.record({
    startMs: fc.nat(40_000_000),
    lengthMs: fc.integer({min: 1, max: 9000}),
    text: fc.oneof(fc.lorem(), fc.nat().map(String)),
  });
  fc.assert(
    fc.property(fc.array(cue), drafts => {
      const expectedCues = drafts
        .toSorted((first, second) => first.startMs - second.startMs)
        .map(({startMs, lengthMs, text}, index) => ({
          index,
          startMs,
          endMs: startMs + lengthMs,
          text,
        }));
      expect(parseSrt(serializeSrt(expectedCues)).cues).toEqual(expectedCues);
    }),
  );
});

// Quadratic work on 5 MB takes hours, so finishing at all is the evidence. The benchmarks time it.
test.each(['a', '<', '<a ', '{\\', '&', ' ', '\n', '\r', '\n ', '0', '0:', '-->', '\n0:0:0 --> '])(
  'finishes on 5 MB of %j',
  unit => {
    const body = unit.repeat(MAX_FILE_SIZE_BYTES / unit.length);

    expect(getTexts(`1\n${FIRST_TIMING}\n${body}\n\n2\n${SECOND_TIMING}\nEnd`).at(-1)).toBe('End');
  },
);
