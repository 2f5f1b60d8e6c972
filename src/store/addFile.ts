import {createUniqueTitle} from '../domain/library/titles';
import {readSrtDetectingEncoding} from '../domain/srt/readSrt';
import type {SrtDocument} from '../types/cue';
import {subtitleFileSchema} from '../types/records';
import type {SubtitleFile, TitleMetadata} from '../types/records';
import {ignoreRejection} from '../utils/ignoreRejection';
import type {AppStore} from './appStore';
import {getLocalPath} from './paths';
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

/** Saves the record for content that is already on disk, replacing any record with its `id`. */
export async function saveRecord(store: AppStore, newFile: NewFile, document: SrtDocument) {
  const {id, metadata, remoteId, bytes} = newFile;
  // Parsing drops the fields of `metadata` that a record does not have.
  let file = subtitleFileSchema.parse({
    ...metadata,
    id,
    source: remoteId === null ? 'imported' : 'downloaded',
    remoteId,
    localPath: getLocalPath(id),
    fileSizeBytes: bytes.length,
    encoding: document.encoding,
    cueCount: document.cues.length,
    durationMs: document.durationMs,
    addedAt: store.clock.getWallMs(),
    lastOpenedAt: null,
  });
  await store.update(({files}) => {
    const otherFiles = files.filter(other => other.id !== id);
    if (remoteId === null) file = {...file, title: createUniqueTitle(file, otherFiles)};
    return {files: [...otherFiles, file]};
  });
  return file;
}

/** Parses, writes the content, then saves the record. A failure leaves no file and no record. */
export async function addFile(store: AppStore, newFile: NewFile): Promise<AddedFile> {
  const document = readSrtDetectingEncoding(newFile.bytes);
  const content = {localPath: getLocalPath(newFile.id)};
  await writeContent(store.fileSystem, content, newFile.bytes);
  try {
    const file = await saveRecord(store, newFile, document);
    return {file, skippedBlockCount: document.skippedBlockCount};
  } catch (error) {
    await ignoreRejection(removeContent(store.fileSystem, content));
    throw error;
  }
}
