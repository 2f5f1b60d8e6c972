import {parseMarkup, stripMarkup} from './markup';

/** Writes each span as its text followed by its styles, as in "word:ib". */
function describeSpans(cueText: string): string[][] {
  return parseMarkup(cueText).map(spans =>
    spans.map(
      ({text, isItalic, isBold, isUnderlined}) =>
        `${text}:${isItalic ? 'i' : ''}${isBold ? 'b' : ''}${isUnderlined ? 'u' : ''}`,
    ),
  );
}

test('renders nested tags in any case', () => {
  expect(describeSpans('a<I>b<b>c</B></i><U>d</u>')).toEqual([['a:', 'b:i', 'c:ib', 'd:u']]);
});

test('applies an unclosed tag to the following lines', () => {
  expect(describeSpans('<i>a\nb')).toEqual([['a:i'], ['b:i']]);
});

test('ignores a closing tag that was never opened', () => {
  expect(describeSpans('</i>a<i>b')).toEqual([['a:', 'b:i']]);
});

test.each([
  ['<font color="#ff0">Gold</font>', 'Gold'],
  ['{\\an8}{\\pos(1,2)}Top', 'Top'],
  ['{y:i}Soft', 'Soft'],
  ['<v Ana><c.red>Hi</c>', 'Hi'],
  ['One<br>Two\\NThree', 'One\nTwo\nThree'],
  ['Tom &amp; Jerry&#33;', 'Tom & Jerry!'],
  ['&lt;i&gt;', '<i>'],
  ['<i> One </i> \n  Two', 'One\nTwo'],
  ['One\n<b></b>\nTwo', 'One\nTwo'],
])('strips %j to %j', (cueText, expectedText) => {
  expect(stripMarkup(cueText)).toBe(expectedText);
});

test.each(['a < b', 'a<b and c>d', 'I <3 you', '[door slams]', '{sighs}', 'AT&T', 'R&copy'])(
  'keeps %j as text',
  cueText => {
    expect(stripMarkup(cueText)).toBe(cueText);
  },
);
