import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {readSrt} from '../domain/srt/readSrt';
import type {SrtDocument} from '../types/cue';
import type {SubtitleFile} from '../types/records';
import type {FileSystem} from '../types/services';
import {AppError, rethrowAs} from '../utils/AppError';
import {ignoreRejection} from '../utils/ignoreRejection';
import {resolveDocumentPath} from './paths';

/** Free space to leave for the store's temporary copy. */
const RESERVED_SPACE_BYTES = 2 * 1024 * 1024;

type StoredContent = Pick<SubtitleFile, 'localPath'>;

export function hasContent(fileSystem: FileSystem, {localPath}: StoredContent): Promise<boolean> {
  return fileSystem.exists(resolveDocumentPath(fileSystem, localPath));
}

/** Returns the file's original bytes. Rejects with `fileNotFound` or `readFailed`. */
export async function readContent(fileSystem: FileSystem, file: StoredContent) {
  if (!(await hasContent(fileSystem, file))) {
    throw new AppError('fileNotFound', `localPath ${file.localPath} does not exist`);
  }
  const base64 = await fileSystem
    .readBase64(resolveDocumentPath(fileSystem, file.localPath))
    .catch(rethrowAs('readFailed', `Cannot read localPath ${file.localPath}`));
  return fromBase64(base64);
}

export async function readDocument(
  fileSystem: FileSystem,
  file: Pick<SubtitleFile, 'localPath' | 'encoding'>,
): Promise<SrtDocument> {
  return readSrt(await readContent(fileSystem, file), file.encoding);
}

export async function removeContent(fileSystem: FileSystem, file: StoredContent): Promise<void> {
  if (await hasContent(fileSystem, file)) {
    await fileSystem.remove(resolveDocumentPath(fileSystem, file.localPath));
  }
}

/** Rejects with `lowStorage` or `writeFailed`, and then leaves no partial file. */
export async function writeContent(fileSystem: FileSystem, file: StoredContent, bytes: Uint8Array) {
  // The query itself fails on some devices, which says nothing about the write.
  const freeBytes = await fileSystem.getFreeSpace().catch(() => Infinity);
  if (freeBytes < bytes.length + RESERVED_SPACE_BYTES) {
    throw new AppError(
      'lowStorage',
      `${freeBytes} free bytes are too few to write ${bytes.length}`,
    );
  }
  try {
    await fileSystem.writeBase64(resolveDocumentPath(fileSystem, file.localPath), toBase64(bytes));
  } catch (cause) {
    await ignoreRejection(removeContent(fileSystem, file));
    throw new AppError('writeFailed', `Cannot write localPath ${file.localPath}`, {cause});
  }
}
