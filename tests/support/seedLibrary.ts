import {createFakeFileSystem} from '../../dev/fakes/fakeFileSystem';
import {parseFileName} from '../../src/domain/library/parseFileName';
import {addFile} from '../../src/store/addFile';
import {openStore} from '../../src/store/openStore';
import {savePlaybackState} from '../../src/store/playbackStates';
import type {PlaybackChanges} from '../../src/store/playbackStates';
import {addRecentQuery, updateSettings} from '../../src/store/preferences';
import type {SearchCriteria} from '../../src/types/catalog';
import type {Settings, TitleMetadata} from '../../src/types/records';
import {createNamedFile} from './factories';

export interface SeedFile {
  name: string;
  content?: string | Uint8Array;
  metadata?: Partial<TitleMetadata>;
  remoteId?: string;
  playback?: PlaybackChanges;
  isMissing?: boolean;
}

export interface Seed {
  /** The id of each file is `file-<index>`. The last is the newest. */
  files?: SeedFile[];
  settings?: Partial<Settings>;
  recentQueries?: SearchCriteria[];
  /** Applied last: text to write at a path, as damage to the store would. Null is unreadable. */
  overwrites?: Record<string, string | null>;
}

export const STORE_PATH = '/documents/store/store.json';

/** Returns a fake file system that the real store has filled with `seed`. */
export async function seedLibrary({
  files = [],
  settings,
  recentQueries = [],
  overwrites = {},
}: Seed = {}) {
  const fileSystem = createFakeFileSystem();
  let wallMs = 0;
  const clock = {getWallMs: () => (wallMs += 1), getMonotonicMs: () => 0};
  const {store} = await openStore({fileSystem, clock}, 'en-US');

  for (const [
    index,
    {name, content, metadata, remoteId = null, playback, isMissing},
  ] of files.entries()) {
    const id = `file-${index}`;
    const {bytes} = createNamedFile(name, content);
    await addFile(store, {id, metadata: {...parseFileName(name), ...metadata}, remoteId, bytes});
    if (playback) await savePlaybackState(store, id, playback);
    if (isMissing) fileSystem.entries.delete(`/documents/subtitles/${id}.srt`);
  }
  if (settings) await updateSettings(store, settings);
  for (const criteria of recentQueries) await addRecentQuery(store, criteria);
  for (const [path, text] of Object.entries(overwrites)) {
    fileSystem.entries.set(path, text === null ? null : btoa(text));
  }
  return fileSystem;
}
