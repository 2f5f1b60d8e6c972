import {MAX_TITLE_LENGTH} from '../../types/limits';
import type {TitleMetadata} from '../../types/records';
import {foldText} from '../../utils/foldText';
import {truncateText} from '../../utils/truncateText';

/** Returns the message to show beside the field, or null if `text` is a valid title. */
export function validateTitle(text: string): string | null {
  const characterCount = [...text.trim()].length;
  if (characterCount === 0) return 'Type a name.';
  return characterCount > MAX_TITLE_LENGTH ? `Use ${MAX_TITLE_LENGTH} characters or fewer.` : null;
}

/**
 * Appends the first free suffix, from "(2)", if `files` has the same title, episode and language.
 */
export function createUniqueTitle(metadata: TitleMetadata, files: TitleMetadata[]): string {
  const usedTitles = new Set(
    files
      .filter(file => file.season === metadata.season && file.episode === metadata.episode)
      .filter(file => file.languageCode === metadata.languageCode)
      .map(file => foldText(file.title)),
  );
  let title = metadata.title;
  for (let copyNumber = 2; usedTitles.has(foldText(title)); copyNumber += 1) {
    const suffix = ` (${copyNumber})`;
    title = truncateText(metadata.title, MAX_TITLE_LENGTH - suffix.length) + suffix;
  }
  return title;
}

/** Compares titles ignoring case, accents and the suffix that `createUniqueTitle` appends. */
export function hasSameTitle(first: TitleMetadata, second: TitleMetadata): boolean {
  const getBaseTitle = ({title}: TitleMetadata) => foldText(title).replace(/ \(\d{1,3}\)$/, '');
  return getBaseTitle(first) === getBaseTitle(second);
}
