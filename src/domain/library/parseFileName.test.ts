import {parseFileName} from './parseFileName';

test('reads an episode', () => {
  expect(parseFileName('Dark.S01E03.720p.de.srt')).toMatchObject({
    title: 'Dark',
    mediaType: 'series',
    season: 1,
    episode: 3,
    languageCode: 'de',
    releaseName: 'Dark.S01E03.720p.de',
  });
});

test.each([
  ['1917.srt', '1917', null],
  ['1917.2019.1080p.BluRay.srt', '1917', 2019],
  ['Blade.Runner.2049.srt', 'Blade Runner 2049', null],
  ['Blade.Runner.2049.2017.srt', 'Blade Runner 2049', 2017],
  ['2001.A.Space.Odyssey.1968.srt', '2001 A Space Odyssey', 1968],
  ['Mr. Nobody (2009).SRT', 'Mr. Nobody', 2009],
  ['Heat_1995_x264-GROUP.srt.txt', 'Heat', 1995],
  ['Heat (1).srt', 'Heat', null],
  ['Dark - 1x03 - Midnight.srt', 'Dark', null],
  ['Dr.No.srt', 'Dr No', null],
  ['It.srt', 'It', null],
  ['千と千尋の神隠し.ja.srt', '千と千尋の神隠し', null],
  ['.srt', 'Imported subtitle', null],
  [null, 'Imported subtitle', null],
])('reads %j as the title %j and the year %j', (fileName, title, year) => {
  expect(parseFileName(fileName)).toMatchObject({title, year});
});

test.each([
  ['Heat.fr.srt', 'fr'],
  ['Heat-en.srt', 'en'],
  ['Heat.eng.srt', 'en'],
  ['Heat.Spanish.srt', 'es'],
  ['Heat [ger].srt', 'de'],
  ['Heat.pt-BR.srt', 'pt'],
  ['Heat.en.forced.srt', 'en'],
  ['Heat.en.hi.srt', 'en'],
  ['Heat.hi.srt', 'hi'],
  ['Heat.srt', 'und'],
  ['Let.It.Be.srt', 'und'],
])('reads the language of %j as %j', (fileName, languageCode) => {
  expect(parseFileName(fileName).languageCode).toBe(languageCode);
});

test('limits the title to 120 characters', () => {
  expect(parseFileName(`${'x'.repeat(200)}.srt`).title).toHaveLength(120);
});
