import {createUniqueTitle} from '../domain/library/titles';
import {readSrtDetectingEncoding} from '../domain/srt/readSrt';
import type {SrtDocument} from '../types/cue';
import {subtitleFileSchema} from '../types/records';
import type {SubtitleFile, TitleMetadata} from '../types/records';
import {ignoreRejection} from '../utils/ignoreRejection';
import type {AppStore} from './appStore';
import {getLocalPath} from './paths';
import {findFile} from './selectors';
import {removeContent, writeContent} from './subtitleContent';

export interface NewFile {
  id: string;
  metadata: TitleMetadata;
  /** Null for an imported file. */
  remoteId: string | null;
  bytes: Uint8Array;
}

export interface AddedFile {
  file: SubtitleFile;
  skippedBlockCount: number;
}

export function createRecord(
  {id, metadata, remoteId, bytes}: NewFile,
  document: SrtDocument,
  addedAt: number,
): SubtitleFile {
  // Parsing drops the fields of `metadata` that a record does not have.
  return subtitleFileSchema.parse({
    ...metadata,
    id,
    source: remoteId === null ? 'imported' : 'downloaded',
    remoteId,
    localPath: getLocalPath(id),
    fileSizeBytes: bytes.length,
    encoding: document.encoding,
    cueCount: document.cues.length,
    durationMs: document.durationMs,
    addedAt,
    lastOpenedAt: null,
  });
}

/** Replaces any record with the same id. The title of an imported duplicate gets a suffix. */
export function insertRecord(files: SubtitleFile[], file: SubtitleFile): SubtitleFile[] {
  const otherFiles = files.filter(other => other.id !== file.id);
  const title = file.source === 'imported' ? createUniqueTitle(file, otherFiles) : file.title;
  return [...otherFiles, {...file, title}];
}

/** Parses, writes the content, then saves the record. A failure leaves no file and no record. */
export async function addFile(store: AppStore, newFile: NewFile): Promise<AddedFile> {
  const document = readSrtDetectingEncoding(newFile.bytes);
  const file = createRecord(newFile, document, store.clock.getWallMs());
  await writeContent(store.fileSystem, file, newFile.bytes);
  try {
    await store.update(({files}) => ({files: insertRecord(files, file)}));
  } catch (error) {
    await ignoreRejection(removeContent(store.fileSystem, file));
    throw error;
  }
  const savedFile = findFile(store.state.getState(), file.id) ?? file;
  return {file: savedFile, skippedBlockCount: document.skippedBlockCount};
}
