import type {PlaybackState, SubtitleFile} from '../../types/records';
import {getEndMs} from '../playback/transport';

export interface WatchProgress {
  fraction: number;
  /** In real time, at the saved speed. */
  remainingMs: number;
}

/** Returns null for a file that is not started or is finished. */
export function getWatchProgress(file: SubtitleFile, state?: PlaybackState): WatchProgress | null {
  if (!state) return null;
  const {positionMs, offsetMs, playbackRate} = state;
  const endMs = getEndMs({durationMs: file.durationMs, offsetMs});
  if (positionMs <= 0 || positionMs >= endMs) return null;
  return {fraction: positionMs / endMs, remainingMs: (endMs - positionMs) / playbackRate};
}

/** Returns the unfinished file whose playback state was saved last. */
export function findFileToContinue(files: SubtitleFile[], states: PlaybackState[]) {
  const filesById = new Map(files.map(file => [file.id, file]));
  let latest: {file: SubtitleFile; progress: WatchProgress; updatedAt: number} | null = null;
  for (const state of states) {
    const file = filesById.get(state.fileId);
    const progress = file && getWatchProgress(file, state);
    if (file && progress && state.updatedAt >= (latest?.updatedAt ?? 0)) {
      latest = {file, progress, updatedAt: state.updatedAt};
    }
  }
  return latest;
}
