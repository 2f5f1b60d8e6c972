import {getDefaultLanguageCode} from '../domain/search/languages';
import {rethrowAs} from '../utils/AppError';
import {ignoreRejection} from '../utils/ignoreRejection';
import {createAppStore} from './appStore';
import type {AppStore, StoreServices} from './appStore';
import {completeDeletion} from './deletion';
import {
  getCacheDirectory,
  resolveDocumentPath,
  STORE_DIRECTORY,
  SUBTITLES_DIRECTORY,
} from './paths';
import {recoverUnlistedFiles} from './recoverUnlistedFiles';
import {createEmptyStoreData} from './schema';
import {createStoreFile} from './storeFile';
import type {StoreRecovery} from './storeFile';

export interface OpenedStore {
  store: AppStore;
  recovery: StoreRecovery | null;
}

async function loadStore(services: StoreServices, deviceLocale: string): Promise<OpenedStore> {
  const {fileSystem, clock} = services;
  for (const directory of [STORE_DIRECTORY, SUBTITLES_DIRECTORY]) {
    // The store holds recent searches, and the subtitles are of no use without it.
    const path = resolveDocumentPath(fileSystem, directory);
    await fileSystem.makeDirectory(path, {excludeFromBackup: true});
  }
  const storeFile = createStoreFile(fileSystem, clock);
  const {data, recovery} = await storeFile.load();
  const initialData = data ?? createEmptyStoreData(getDefaultLanguageCode(deviceLocale));
  return {store: createAppStore(services, storeFile, initialData), recovery};
}

/**
 * Loads the store and finishes what the last run left. Rejects with `readFailed` or `storeTooNew`.
 */
export async function openStore(services: StoreServices, deviceLocale: string) {
  const {store, recovery} = await loadStore(services, deviceLocale).catch(
    rethrowAs('readFailed', `Cannot load the store in ${services.fileSystem.documentsDirectory}`),
  );
  // None of these steps may keep the viewer from the library.
  if (recovery !== null) await ignoreRejection(recoverUnlistedFiles(store));
  for (const {file} of store.state.getState().pendingDeletions) {
    await ignoreRejection(completeDeletion(store, file.id));
  }
  for (const name of ['share', 'import'] as const) {
    await ignoreRejection(store.fileSystem.remove(getCacheDirectory(store.fileSystem, name)));
  }
  return {store, recovery};
}
