import {MAX_TITLE_LENGTH} from '../../types/limits';
import type {TitleMetadata} from '../../types/records';
import {truncateText} from '../../utils/truncateText';
import {parseEpisodeReference} from '../search/episodeCode';
import {UNKNOWN_LANGUAGE_CODE} from '../search/languages';
import {splitLanguageSuffix} from './languageSuffix';

const FALLBACK_TITLE = 'Imported subtitle';
const EXTENSIONS = /(?:\.(?:srt|txt))+$/i;
/** Browsers append this to a repeated download. */
const COPY_SUFFIX = / ?\(\d{1,2}\)$/;
const RELEASE_TAGS =
  / [[(]?(?:\d{3,4}p|4k|blu-?ray|b[dr]rip|web-?dl|web-?rip|hdtv|hdrip|dvd(?:rip)?|[xh] ?26[45]|hevc|xvid)\b.*$/i;
/**
 * The last year after the title, so that "1917 2019" is the film 1917. Later numbers are titles.
 */
const TITLE_AND_YEAR = /^(.+) [[(]?(19\d\d|20[0-3]\d)\b/;

function replaceSeparators(stem: string): string {
  // In a name that has spaces, a dot is punctuation, as in "Mr. Robot".
  return stem.replace(stem.includes(' ') ? /[_\s]+/g : /[._]+/g, ' ').trim();
}

/** Reads "Dark.S01E03.720p.de.srt" as Dark, season 1, episode 3, in German. */
export function parseFileName(fileName: string | null): TitleMetadata {
  const baseName = (fileName ?? '').replace(EXTENSIONS, '').trim();
  const nameWithoutCopySuffix = baseName.replace(COPY_SUFFIX, '');
  const {stem, languageCode} = splitLanguageSuffix(nameWithoutCopySuffix) ?? {
    stem: nameWithoutCopySuffix,
    languageCode: UNKNOWN_LANGUAGE_CODE,
  };

  const words = replaceSeparators(stem).replace(RELEASE_TAGS, '');
  const {title: titleAndYear, season, episode} = parseEpisodeReference(words);
  const [, title = titleAndYear, year] = TITLE_AND_YEAR.exec(titleAndYear) ?? [];
  const mediaTypeWithoutSeason = year ? 'movie' : 'unknown';

  return {
    title: truncateText(title.replace(/[ .-]+$/, ''), MAX_TITLE_LENGTH).trim() || FALLBACK_TITLE,
    year: year ? Number(year) : null,
    mediaType: season === null ? mediaTypeWithoutSeason : 'series',
    season,
    episode,
    languageCode,
    languageVariant: null,
    part: null,
    releaseName: baseName || null,
  };
}
