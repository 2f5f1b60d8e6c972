import type {SearchCriteria} from '../../types/catalog';
import type {SubtitleFile} from '../../types/records';
import {formatEpisodeCode} from '../search/episodeCode';
import {findLanguage} from '../search/languages';
import {sortFiles} from './queryLibrary';
import {hasSameTitle} from './titles';

/** Returns every other file in title order: those for the same film or episode, then the rest. */
export function groupSecondaryCandidates(file: SubtitleFile, files: SubtitleFile[]) {
  const otherFiles = sortFiles(files, 'title').filter(other => other.id !== file.id);
  const isSameWork = (other: SubtitleFile) =>
    other.season === file.season && other.episode === file.episode && hasSameTitle(other, file);
  return {
    suggestedFiles: otherFiles.filter(isSameWork),
    remainingFiles: otherFiles.filter(other => !isSameWork(other)),
  };
}

/** Returns the next episode in the language of `file`, or else the start of the next season. */
export function findNextEpisode(file: SubtitleFile, files: SubtitleFile[]): SubtitleFile | null {
  const {season, episode} = file;
  if (season === null || episode === null) return null;
  const findEpisode = (otherSeason: number, otherEpisode: number) =>
    files.find(
      other =>
        other.season === otherSeason &&
        other.episode === otherEpisode &&
        other.languageCode === file.languageCode &&
        hasSameTitle(other, file),
    );
  return findEpisode(season, episode + 1) ?? findEpisode(season + 1, 1) ?? null;
}

/** Returns null if `file` is not an episode. */
export function createNextEpisodeSearch(
  file: SubtitleFile,
  defaultLanguageCode: string,
): SearchCriteria | null {
  const {season, episode} = file;
  if (season === null || episode === null) return null;
  return {
    query: `${file.title} ${formatEpisodeCode({season, episode: episode + 1})}`,
    languageCode: findLanguage(file.languageCode)?.code ?? defaultLanguageCode,
    mediaType: 'series',
  };
}
