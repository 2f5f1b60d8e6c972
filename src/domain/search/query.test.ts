import {createSearchFilter} from './query';

test.each([
  ['Dark S01E03', 'Dark', 1, 3],
  ['dark 1x03', 'dark', 1, 3],
  ['Dark season 1', 'Dark', 1, null],
  ['Dark, Season 2 Episode 10', 'Dark', 2, 10],
  ['Dark s2', 'Dark', 2, null],
  ['Dark S00E01', 'Dark', 0, 1],
  ['4x4', '4x4', null, null],
  ["Ocean's 11", "Ocean's 11", null, null],
  ['  The   Office ', 'The Office', null, null],
])('reads %j as %j, season %j, episode %j', (query, title, season, episode) => {
  expect(createSearchFilter({query, languageCode: 'en', mediaType: 'all'})).toMatchObject({
    title,
    season,
    episode,
  });
});

test('keeps the whole query as the title under the Movie filter', () => {
  expect(
    createSearchFilter({query: 'Open Season 2', languageCode: 'en', mediaType: 'movie'}),
  ).toMatchObject({title: 'Open Season 2', season: null});
});
