import {parseFileName} from '../domain/library/parseFileName';
import {readSrtDetectingEncoding} from '../domain/srt/readSrt';
import type {SubtitleFile} from '../types/records';
import {createRecord, insertRecord} from './addFile';
import type {AppStore} from './appStore';
import {getLocalPath, resolveDocumentPath, SUBTITLES_DIRECTORY} from './paths';
import {hasRecord} from './selectors';
import {readContent} from './subtitleContent';

async function rebuildRecord({fileSystem, clock}: AppStore, id: string): Promise<SubtitleFile> {
  const bytes = await readContent(fileSystem, {localPath: getLocalPath(id)});
  const metadata = {...parseFileName(null), title: 'Recovered subtitle'};
  return createRecord(
    {id, metadata, remoteId: null, bytes},
    readSrtDetectingEncoding(bytes),
    clock.getWallMs(),
  );
}

/** Lists the `.srt` files whose records were lost with a damaged store. Never removes one. */
export async function recoverUnlistedFiles(store: AppStore): Promise<void> {
  const directory = resolveDocumentPath(store.fileSystem, SUBTITLES_DIRECTORY);
  const names = await store.fileSystem.listDirectory(directory);
  const ids = names.sort().map(name => name.replace(/\.srt$/, ''));

  const records: SubtitleFile[] = [];
  for (const id of ids.filter(candidate => !hasRecord(store.state.getState(), candidate))) {
    // An unreadable file stays on disk, unlisted.
    const record = await rebuildRecord(store, id).catch(() => null);
    if (record) records.push(record);
  }
  await store.update(({files}) => ({files: records.reduce(insertRecord, files)}));
}
