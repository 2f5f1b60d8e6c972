import {get, set} from 'idb-keyval';
import {clock} from '../../src/services/device/clock';
import type {AppServices} from '../../src/types/services';
import {createFakeCatalog} from '../fakes/fakeCatalog';
import {createFakeDevice, createPickedFile} from '../fakes/fakeDevice';
import {createFakeFileSystem} from '../fakes/fakeFileSystem';
import type {FileEntries} from '../fakes/fakeFileSystem';
import {chooseFiles, downloadFile} from './browserFiles';
import {STORAGE_KEY} from './storageKey';

export const DEFAULT_DELAY_MS = 300;

export type PreviewServices = Awaited<ReturnType<typeof createPreviewServices>>;

declare global {
  interface Window {
    /** The development panel and the browser tests operate the fakes through this. */
    previewServices?: PreviewServices;
  }
}

export async function createPreviewServices() {
  const entries = (await get<FileEntries>(STORAGE_KEY)) ?? new Map();
  const fileSystem = createFakeFileSystem(entries, () => set(STORAGE_KEY, entries));
  return {
    ...createFakeDevice(fileSystem),
    catalog: createFakeCatalog({delayMs: DEFAULT_DELAY_MS}),
    clock,
    deviceLocale: navigator.language,
    filePicker: {
      pickFiles: async () => (await chooseFiles()).map(file => createPickedFile(fileSystem, file)),
    },
    shareSheet: {
      shareFile: async (path: string) =>
        downloadFile(path.slice(path.lastIndexOf('/') + 1), await fileSystem.readBase64(path)),
    },
  } satisfies AppServices;
}
