import {prependRecentQuery} from './recentQueries';

function getTextsAfter(...texts: string[]): string[] {
  return texts
    .map(text => ({text}))
    .reduce(prependRecentQuery, [])
    .map(query => query.text);
}

test('a repeated query moves to the front', () => {
  expect(getTextsAfter('Amélie', 'Heat', 'amelie')).toEqual(['amelie', 'Heat']);
});

test('only the ten newest are kept', () => {
  expect(getTextsAfter(...'abcdefghijk').join('')).toBe('kjihgfedcb');
});
