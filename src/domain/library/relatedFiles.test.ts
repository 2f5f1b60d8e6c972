import {createFileRecord} from '../../../tests/support/factories';
import {findNextEpisode} from './relatedFiles';

function createEpisode(season: number, episode: number, overrides = {}) {
  return createFileRecord({title: 'Dark', season, episode, ...overrides});
}

test('the next episode is preferred to the next season', () => {
  expect(
    findNextEpisode(createEpisode(1, 2), [createEpisode(2, 1), createEpisode(1, 3)]),
  ).toMatchObject({episode: 3});
});

test('the next season follows the last episode in the library', () => {
  expect(findNextEpisode(createEpisode(1, 8), [createEpisode(2, 1)])).toMatchObject({season: 2});
});

test.each([{title: 'Lost'}, {languageCode: 'de'}, {episode: 4}])(
  'a file that differs by %j is not next',
  difference => {
    expect(findNextEpisode(createEpisode(1, 2), [createEpisode(1, 3, difference)])).toBeNull();
  },
);
