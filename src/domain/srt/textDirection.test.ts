import {getDirectionMarks} from './textDirection';

const [RIGHT_TO_LEFT, LEFT_TO_RIGHT] = ['\u200f', '\u200e'];

test('leaves left-to-right text unmarked', () => {
  expect(getDirectionMarks(['Hello.', '1984'])).toEqual(['', '']);
});

test('marks an Arabic line that starts with a Latin name as right-to-left', () => {
  expect(getDirectionMarks(['Ana، أين أنت؟'])).toEqual([RIGHT_TO_LEFT]);
});

test('marks each line of a mixed cue by its own words', () => {
  expect(getDirectionMarks(['שלום!', 'Hello there!'])).toEqual([RIGHT_TO_LEFT, LEFT_TO_RIGHT]);
});
