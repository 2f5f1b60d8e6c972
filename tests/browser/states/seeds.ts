import iconv from 'iconv-lite';
import {createDialogueSrt} from '../../../dev/fixtures/createDialogueSrt';
import {DIALOGUES} from '../../../dev/fixtures/dialogues';
import {createSrtText} from '../../support/factories';
import type {Seed, SeedFile} from '../../support/seedLibrary';

export const LONG_TITLE =
  'The Remarkably Long and Frequently Interrupted Journey of the Lighthouse Keeper Who Missed the Last Train Before Sunrise';
export const CYRILLIC_BYTES = new Uint8Array(iconv.encode(createDialogueSrt('ru'), 'windows-1251'));
/** 0:45:12, during "Meet me at the station" in a file made by `createFilmSrt`. */
export const MID_FILM_MS = 2_712_000;

/** Two hours of dialogue. */
function createFilmSrt(languageCode: string): string {
  const lines = DIALOGUES[languageCode];
  return createSrtText(
    Array.from({length: 1284}, (_, index) => [
      2000 + index * 5610,
      7000 + index * 5610,
      lines[index % lines.length],
    ]),
  );
}

export function createFilm(languageCode: string, overrides?: Partial<SeedFile>): SeedFile {
  return {
    name: `Amélie.2001.${languageCode}.srt`,
    content: createFilmSrt(languageCode),
    playback: {positionMs: MID_FILM_MS},
    ...overrides,
  };
}

export const LIBRARY: Seed = {
  settings: {defaultLanguage: 'fr'},
  files: [
    {name: `${LONG_TITLE}.srt`},
    {name: 'Dark.S01E01.720p.de.srt', content: createDialogueSrt('de')},
    {name: 'Spirited.Away.ja.srt', content: createFilmSrt('ja'), remoteId: '2001'},
    {name: 'Parasite.2019.en.srt', content: createFilmSrt('en')},
    createFilm('fr', {remoteId: '1001'}),
  ],
  recentQueries: [
    {query: 'Money Heist', languageCode: 'es', mediaType: 'series'},
    {query: 'Spirited Away', languageCode: 'ja', mediaType: 'all'},
    {query: 'Dark S01E03', languageCode: 'de', mediaType: 'series'},
    {query: 'Parasite', languageCode: 'en', mediaType: 'movie'},
  ],
};

export const FRENCH: Seed = {settings: {defaultLanguage: 'fr'}};
