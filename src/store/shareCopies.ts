import {toBase64} from '@exodus/bytes/base64.js';
import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import {createShareFileName} from '../domain/library/shareFileName';
import {retimeCues} from '../domain/playback/retimeCues';
import {serializeSrt} from '../domain/srt/serializeSrt';
import type {PlaybackState, SubtitleFile} from '../types/records';
import {rethrowAs} from '../utils/AppError';
import {createId} from '../utils/createId';
import type {AppStore} from './appStore';
import {getCacheDirectory} from './paths';
import {readContent, readDocument} from './subtitleContent';

/** The recipient sees the name on disk, and Android shares only from the caches directory. */
async function writeShareCopy({fileSystem, clock}: AppStore, name: string, bytes: Uint8Array) {
  const directory = `${getCacheDirectory(fileSystem, 'share')}/${createId(clock.getWallMs())}`;
  const path = `${directory}/${name}`;
  await fileSystem
    .makeDirectory(directory)
    .then(() => fileSystem.writeBase64(path, toBase64(bytes)))
    .catch(rethrowAs('writeFailed', `Cannot write a share copy in ${directory}`));
  return path;
}

/** Returns the path of a copy of the original bytes. */
export async function createShareCopy(store: AppStore, file: SubtitleFile): Promise<string> {
  return writeShareCopy(
    store,
    createShareFileName(file),
    await readContent(store.fileSystem, file),
  );
}

/** Returns the path of a UTF-8 copy with `offsetMs` and `playbackRate` applied. */
export async function createSyncedCopy(
  store: AppStore,
  file: SubtitleFile,
  {offsetMs, playbackRate}: Pick<PlaybackState, 'offsetMs' | 'playbackRate'>,
): Promise<string> {
  const {cues} = await readDocument(store.fileSystem, file);
  const text = serializeSrt(retimeCues(cues, offsetMs, playbackRate));
  return writeShareCopy(store, createShareFileName(file, 'synced'), utf8fromStringLoose(text));
}
