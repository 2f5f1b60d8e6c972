import {createExcerpt} from './excerpt';

test('joins the lines of a cue', () => {
  expect(createExcerpt('<i>One</i>\nTwo')).toBe('One Two');
});

test('shows no part of a tag that spans the length limit', () => {
  const cueText = `${'a'.repeat(110)}<font color="#ffff00">${'b'.repeat(20)}</font>`;

  expect(createExcerpt(cueText)).toBe('a'.repeat(110) + 'b'.repeat(10));
});
