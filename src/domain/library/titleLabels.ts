import type {TitleMetadata} from '../../types/records';
import {formatEpisodeCode} from '../search/episodeCode';
import {getLanguageName} from '../search/languages';

/** "French" or "Portuguese (Brazil)". */
export function formatLanguage({languageCode, languageVariant}: TitleMetadata): string {
  const name = getLanguageName(languageCode);
  return languageVariant === null ? name : `${name} (${languageVariant})`;
}

export function formatPart({part}: TitleMetadata): string | null {
  return part && `Part ${part.number} of ${part.count}`;
}

/** The title with whatever tells it from its siblings: "Dark S01E03", "Heat Part 1 of 2". */
export function formatFullTitle(metadata: TitleMetadata): string {
  return [metadata.title, formatEpisodeCode(metadata), formatPart(metadata)]
    .filter(Boolean)
    .join(' ');
}
