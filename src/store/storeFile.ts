import type {Clock, FileSystem} from '../types/services';
import {ignoreRejection} from '../utils/ignoreRejection';
import {resolveDocumentPath, STORE_DIRECTORY} from './paths';
import type {StoreData} from './schema';
import {deserializeStore, serializeStore} from './serialization';

/** `restored`: a damaged store was replaced by its backup. `reset`: no copy was usable. */
export type StoreRecovery = 'restored' | 'reset';

export interface StoreFile {
  /** `data` is null on first launch and after a `reset`. Rejects if a file cannot be read. */
  load(): Promise<{data: StoreData | null; recovery: StoreRecovery | null}>;
  /** Calls must not overlap. After a rejection, `load` returns the previous data. */
  save(data: StoreData): Promise<void>;
}

/**
 * Saves through three files, because iOS cannot rename onto an existing one: write `store.tmp`,
 * move `store.json` to `store.bak`, move `store.tmp` to `store.json`. Loading takes the first
 * valid file of the three, so a save takes effect when `store.json` is moved away.
 */
export function createStoreFile(fileSystem: FileSystem, clock: Clock): StoreFile {
  const basePath = resolveDocumentPath(fileSystem, `${STORE_DIRECTORY}/store`);
  const mainPath = `${basePath}.json`;
  const temporaryPath = `${basePath}.tmp`;
  const backupPath = `${basePath}.bak`;
  let isLastMovePending = false;

  async function setAside(paths: string[]): Promise<void> {
    for (const path of paths) {
      await fileSystem.moveFile(path, `${path}.damaged-${clock.getWallMs()}`);
    }
  }

  async function load() {
    const damagedPaths: string[] = [];
    for (const path of [mainPath, temporaryPath, backupPath]) {
      if (!(await fileSystem.exists(path))) continue;
      const data = deserializeStore(await fileSystem.readBase64(path));
      if (data !== null) {
        await setAside(damagedPaths);
        if (path !== mainPath) await fileSystem.moveFile(path, mainPath);
        const isRestored = damagedPaths.length > 0 || path === backupPath;
        return {data, recovery: isRestored ? ('restored' as const) : null};
      }
      // An invalid store.tmp is an interrupted write, not damage.
      if (path !== temporaryPath) damagedPaths.push(path);
    }
    await setAside(damagedPaths);
    return {data: null, recovery: damagedPaths.length > 0 ? ('reset' as const) : null};
  }

  async function finishLastMove(): Promise<void> {
    if (isLastMovePending) await fileSystem.moveFile(temporaryPath, mainPath);
    isLastMovePending = false;
  }

  async function save(data: StoreData): Promise<void> {
    await finishLastMove();
    try {
      await fileSystem.writeBase64(temporaryPath, serializeStore(data));
      if (await fileSystem.exists(mainPath)) {
        if (await fileSystem.exists(backupPath)) await fileSystem.remove(backupPath);
        await fileSystem.moveFile(mainPath, backupPath);
      }
    } catch (error) {
      await ignoreRejection(fileSystem.remove(temporaryPath));
      throw error;
    }
    // The save has taken effect. If this move fails, the next save or load repeats it.
    isLastMovePending = true;
    await ignoreRejection(finishLastMove());
  }

  return {load, save};
}
