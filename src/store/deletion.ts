import type {AppStore} from './appStore';
import {findFile, findPendingDeletion, findPlaybackState} from './selectors';
import {removeContent} from './subtitleContent';

export const UNDO_WINDOW_MS = 5000;

/** Takes the file out of the library. `completeDeletion` or the next launch removes its content. */
export function deleteFile(store: AppStore, fileId: string): Promise<void> {
  return store.update(data => {
    const file = findFile(data, fileId);
    if (!file) return null;
    const playbackState = findPlaybackState(data, fileId) ?? null;
    return {
      files: data.files.filter(other => other !== file),
      playbackStates: data.playbackStates.filter(other => other !== playbackState),
      pendingDeletions: [...data.pendingDeletions, {file, playbackState}],
    };
  });
}

export function undoDeletion(store: AppStore, fileId: string): Promise<void> {
  return store.update(data => {
    const deletion = findPendingDeletion(data, fileId);
    if (!deletion) return null;
    return {
      files: [...data.files, deletion.file],
      playbackStates: data.playbackStates.concat(deletion.playbackState ?? []),
      pendingDeletions: data.pendingDeletions.filter(other => other !== deletion),
    };
  });
}

/** Does nothing if the deletion was undone. After a failure the next launch tries again. */
export function completeDeletion(store: AppStore, fileId: string): Promise<void> {
  return store.update(async data => {
    const deletion = findPendingDeletion(data, fileId);
    if (!deletion) return null;
    await removeContent(store.fileSystem, deletion.file);
    return {pendingDeletions: data.pendingDeletions.filter(other => other !== deletion)};
  });
}
