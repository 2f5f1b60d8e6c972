import {truncateText} from '../../utils/truncateText';
import {stripMarkup} from './markup';

const MAX_EXCERPT_LENGTH = 120;
/** No screen can show more, and parsing or laying out a cue of megabytes would block a thread. */
export const MAX_DISPLAYED_CUE_LENGTH = 2000;

/** Returns the start of `cueText` as one line of plain text. */
export function createExcerpt(cueText: string): string {
  const plainText = stripMarkup(truncateText(cueText, MAX_DISPLAYED_CUE_LENGTH).trim());
  return truncateText(plainText.replaceAll('\n', ' '), MAX_EXCERPT_LENGTH);
}
