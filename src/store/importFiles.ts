import {fromBase64} from '@exodus/bytes/base64.js';
import {parseFileName} from '../domain/library/parseFileName';
import {assertSizeWithinLimit} from '../domain/srt/readSrt';
import type {ExternalFile, FileSystem} from '../types/services';
import {rethrowAs} from '../utils/AppError';
import {createId} from '../utils/createId';
import {ignoreRejection} from '../utils/ignoreRejection';
import {addFile} from './addFile';
import type {AddedFile} from './addFile';
import type {AppStore} from './appStore';
import {getCacheDirectory} from './paths';

export interface ImportSource extends ExternalFile {
  /** The id to give the new file, if the source must be recognized after a restart. */
  fileId?: string;
}

export type ImportOutcome = {name: string | null} & (
  {status: 'added'; added: AddedFile} | {status: 'failed'; error: unknown}
);

async function readLocalFile(fileSystem: FileSystem, path: string): Promise<Uint8Array> {
  assertSizeWithinLimit(await fileSystem.getFileSize(path));
  return fromBase64(await fileSystem.readBase64(path));
}

async function readSource(fileSystem: FileSystem, source: ImportSource, id: string) {
  assertSizeWithinLimit(source.sizeBytes ?? 0);
  if (source.isTemporaryCopy) return readLocalFile(fileSystem, source.location);

  // The size of a content URI can be unknown, so it is measured on a copy before it is read.
  const directory = getCacheDirectory(fileSystem, 'import');
  const copyPath = `${directory}/${id}`;
  try {
    await fileSystem.makeDirectory(directory);
    await fileSystem.copyFile(source.location, copyPath);
    return await readLocalFile(fileSystem, copyPath);
  } finally {
    await ignoreRejection(fileSystem.remove(copyPath));
  }
}

async function importFile(store: AppStore, source: ImportSource): Promise<ImportOutcome> {
  const {name, fileId: id = createId(store.clock.getWallMs())} = source;
  try {
    const bytes = await readSource(store.fileSystem, source, id).catch(
      rethrowAs('readFailed', `Cannot read location ${source.location}`),
    );
    const added = await addFile(store, {id, metadata: parseFileName(name), remoteId: null, bytes});
    return {name, status: 'added', added};
  } catch (error) {
    return {name, status: 'failed', error};
  } finally {
    if (source.isTemporaryCopy) await ignoreRejection(store.fileSystem.remove(source.location));
  }
}

/**
 * Imports in order and never rejects. `onProgress` receives the index of the file about to start.
 */
export async function importFiles(
  store: AppStore,
  sources: ImportSource[],
  onProgress?: (index: number) => void,
): Promise<ImportOutcome[]> {
  const outcomes: ImportOutcome[] = [];
  for (const source of sources) {
    onProgress?.(outcomes.length);
    outcomes.push(await importFile(store, source));
  }
  return outcomes;
}
