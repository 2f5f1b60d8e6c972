import type {SubtitleFile} from '../types/records';
import type {AppStore} from './appStore';
import {findFile} from './selectors';
import {readDocument} from './subtitleContent';

/** Does nothing if the file has been deleted. */
function updateFile(store: AppStore, fileId: string, changes: Partial<SubtitleFile>) {
  return store.update(data => {
    if (!findFile(data, fileId)) return null;
    return {files: data.files.map(file => (file.id === fileId ? {...file, ...changes} : file))};
  });
}

export function renameFile(
  store: AppStore,
  fileId: string,
  {title, languageCode}: Pick<SubtitleFile, 'title' | 'languageCode'>,
): Promise<void> {
  return updateFile(store, fileId, {title: title.trim(), languageCode});
}

export function markFileOpened(store: AppStore, fileId: string): Promise<void> {
  return updateFile(store, fileId, {lastOpenedAt: store.clock.getWallMs()});
}

/** Rejects with `invalidSrt`, and changes nothing, if the file has no cue in `encoding`. */
export async function setFileEncoding(store: AppStore, file: SubtitleFile, encoding: string) {
  const {cues, durationMs} = await readDocument(store.fileSystem, {...file, encoding});
  await updateFile(store, file.id, {encoding, cueCount: cues.length, durationMs});
}
