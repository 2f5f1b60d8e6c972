import {createStore} from 'zustand/vanilla';
import type {StoreApi} from 'zustand/vanilla';
import type {AppServices} from '../types/services';
import {rethrowAs} from '../utils/AppError';
import {createTaskQueue} from '../utils/createTaskQueue';
import type {StoreData} from './schema';
import type {StoreFile} from './storeFile';

export type StoreServices = Pick<AppServices, 'fileSystem' | 'clock'>;

export interface AppStore extends StoreServices {
  /** Holds only what has been saved. */
  state: StoreApi<StoreData>;
  /**
   * Saves the fields that `getChanges` returns, then publishes them. Updates run one at a time, in
   * order. Null changes nothing. On failure it rejects with `writeFailed` and nothing changes.
   */
  update(getChanges: (data: StoreData) => Changes | Promise<Changes>): Promise<void>;
  waitForUpdates(): Promise<void>;
}

type Changes = Partial<StoreData> | null;

export function createAppStore(
  {fileSystem, clock}: StoreServices,
  storeFile: StoreFile,
  initialData: StoreData,
): AppStore {
  const state = createStore(() => initialData);
  const enqueue = createTaskQueue();

  const update: AppStore['update'] = getChanges =>
    enqueue(async () => {
      const changes = await getChanges(state.getState());
      if (changes === null) return;
      await storeFile
        .save({...state.getState(), ...changes})
        .catch(rethrowAs('writeFailed', `Cannot save ${Object.keys(changes).join(', ')}`));
      state.setState(changes);
    });

  return {fileSystem, clock, state, update, waitForUpdates: () => update(() => null)};
}
