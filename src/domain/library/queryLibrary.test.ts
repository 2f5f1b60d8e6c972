import {createFileRecord} from '../../../tests/support/factories';
import {filterFiles, sortFiles} from './queryLibrary';

test('title order counts numbers by value', () => {
  const files = ['Rocky 10', 'rocky 2'].map(title => createFileRecord({title}));

  expect(sortFiles(files, 'title').map(file => file.title)).toEqual(['rocky 2', 'Rocky 10']);
});

test('title order lists episodes in sequence', () => {
  const files = [
    [2, 1],
    [1, 10],
    [1, 2],
  ].map(([season, episode]) => createFileRecord({season, episode}));

  expect(sortFiles(files, 'title').map(file => file.episode)).toEqual([2, 10, 1]);
});

test.each(['SØREN', 'soren', 'strasse soren', 's01e03', 'bluray'])(
  'the text %j finds its file',
  text => {
    const file = createFileRecord({
      title: 'Søren Straße',
      season: 1,
      episode: 3,
      releaseName: 'x.BluRay',
    });

    expect(filterFiles([file, createFileRecord()], {text, languageCode: null})).toEqual([file]);
  },
);
