import type {LibrarySortOrder, SubtitleFile} from '../../types/records';
import {foldText} from '../../utils/foldText';
import {formatFullTitle} from './titleLabels';

export interface LibraryQuery {
  text: string;
  /** Null selects every language. */
  languageCode: string | null;
}

/** Caches `compute` for each record. Records are immutable, so an entry is never stale. */
function memoizeByFile(compute: (file: SubtitleFile) => string): (file: SubtitleFile) => string {
  const cache = new WeakMap<SubtitleFile, string>();
  return file => {
    const value = cache.get(file) ?? compute(file);
    cache.set(file, value);
    return value;
  };
}

const getSearchText = memoizeByFile(file =>
  foldText(`${formatFullTitle(file)} ${file.year ?? ''} ${file.releaseName ?? ''}`),
);

/** Zero-padding sorts "Rocky 2" before "Rocky 10". */
const getTitleSortKey = memoizeByFile(file =>
  foldText(formatFullTitle(file)).replace(/\d+/g, digits => digits.padStart(6, '0')),
);

const SORT_KEY_GETTERS: Record<LibrarySortOrder, (file: SubtitleFile) => string | number> = {
  // A file that was never opened sorts by when it was added, so a new one appears at the top.
  lastOpened: file => -(file.lastOpenedAt ?? file.addedAt),
  dateAdded: file => -file.addedAt,
  title: getTitleSortKey,
};

export function sortFiles(files: SubtitleFile[], sortOrder: LibrarySortOrder): SubtitleFile[] {
  const getSortKey = SORT_KEY_GETTERS[sortOrder];
  return files
    .map((file, index) => ({file, index, key: getSortKey(file)}))
    .sort((first, second) => {
      if (first.key === second.key) return second.index - first.index;
      return first.key < second.key ? -1 : 1;
    })
    .map(({file}) => file);
}

/** Keeps the files that contain every word of `text`, ignoring case and accents. */
export function filterFiles(files: SubtitleFile[], {text, languageCode}: LibraryQuery) {
  const words = foldText(text).split(/\s+/).filter(Boolean);
  const filesInLanguage =
    languageCode === null ? files : files.filter(file => file.languageCode === languageCode);
  return words.reduce(
    (matches, word) => matches.filter(file => getSearchText(file).includes(word)),
    filesInLanguage,
  );
}
