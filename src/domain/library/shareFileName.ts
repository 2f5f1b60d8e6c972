import type {TitleMetadata} from '../../types/records';
import {truncateText} from '../../utils/truncateText';
import {UNKNOWN_LANGUAGE_CODE} from '../search/languages';
import {formatFullTitle} from './titleLabels';

// eslint-disable-next-line no-control-regex -- File systems reject control characters.
const RESERVED_CHARACTERS = /[/\\:*?"<>|\x00-\x1f\x7f]/g;
/** A code unit takes at most 3 bytes of UTF-8, which leaves 30 of 255 bytes for the suffixes. */
const MAX_STEM_LENGTH = 75;

/** "Mission Impossible.fr.srt". Media players read the language from the suffix. */
export function createShareFileName(metadata: TitleMetadata, label?: 'synced'): string {
  const safeTitle = formatFullTitle(metadata)
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const stem = truncateText(safeTitle, MAX_STEM_LENGTH).replace(/[. ]+$/, '') || 'Subtitle';
  const language = metadata.languageCode !== UNKNOWN_LANGUAGE_CODE && metadata.languageCode;
  return [label ? `${stem} (${label})` : stem, language, 'srt'].filter(Boolean).join('.');
}
