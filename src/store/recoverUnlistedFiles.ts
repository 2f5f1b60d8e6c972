import {parseFileName} from '../domain/library/parseFileName';
import {readSrtDetectingEncoding} from '../domain/srt/readSrt';
import {ignoreRejection} from '../utils/ignoreRejection';
import {saveRecord} from './addFile';
import type {AppStore} from './appStore';
import {getLocalPath, resolveDocumentPath, SUBTITLES_DIRECTORY} from './paths';
import {hasRecord} from './selectors';
import {readContent} from './subtitleContent';

async function recoverFile(store: AppStore, id: string): Promise<void> {
  const bytes = await readContent(store.fileSystem, {localPath: getLocalPath(id)});
  const metadata = {...parseFileName(null), title: 'Recovered subtitle'};
  await saveRecord(store, {id, metadata, remoteId: null, bytes}, readSrtDetectingEncoding(bytes));
}

/** Lists the `.srt` files whose records were lost with a damaged store. Never removes one. */
export async function recoverUnlistedFiles(store: AppStore): Promise<void> {
  const {fileSystem} = store;
  const names = await fileSystem.listDirectory(
    resolveDocumentPath(fileSystem, SUBTITLES_DIRECTORY),
  );
  for (const name of names.sort()) {
    const id = name.replace(/\.srt$/, '');
    if (!hasRecord(store.state.getState(), id)) await ignoreRejection(recoverFile(store, id));
  }
}
