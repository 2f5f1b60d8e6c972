import {createStore} from 'zustand/vanilla';
import type {StoreApi} from 'zustand/vanilla';
import type {DownloadQuota, SubtitleCatalog} from '../types/catalog';
import type {SubtitleFile, TitleMetadata} from '../types/records';
import {AppError, getErrorCode} from '../utils/AppError';
import {createId} from '../utils/createId';
import {addFile} from './addFile';
import type {AppStore} from './appStore';
import {undoDeletion} from './deletion';
import {findDownloadedFile} from './selectors';
import {hasContent} from './subtitleContent';

export interface ActiveDownload {
  /** A fraction, or null while the length is unknown. */
  progress: number | null;
  /** Null once the transfer is complete and the file is being saved. */
  cancel: (() => void) | null;
}

interface DownloadsState {
  activeByRemoteId: Record<string, ActiveDownload | undefined>;
  quota: DownloadQuota | null;
}

/** Downloads outlive the screen that starts them, since each has already spent quota. */
export interface Downloads {
  state: StoreApi<DownloadsState>;
  /**
   * Resolves to the library's file for `remoteId`, transferring it only if the device lacks it.
   * Resolves to null if it is canceled or already in progress.
   */
  start(remoteId: string, metadata: TitleMetadata): Promise<SubtitleFile | null>;
}

async function restoreIfPendingDeletion(store: AppStore, remoteId: string): Promise<void> {
  const {pendingDeletions} = store.state.getState();
  const deletion = pendingDeletions.find(({file}) => file.remoteId === remoteId);
  if (deletion) await undoDeletion(store, deletion.file.id);
}

export function createDownloads(store: AppStore, catalog: SubtitleCatalog | null): Downloads {
  const state = createStore<DownloadsState>(() => ({activeByRemoteId: {}, quota: null}));

  function setActive(remoteId: string, download: ActiveDownload | undefined): void {
    state.setState(({activeByRemoteId}) => ({
      activeByRemoteId: {...activeByRemoteId, [remoteId]: download},
    }));
  }

  async function download(remoteId: string, metadata: TitleMetadata): Promise<SubtitleFile> {
    if (!catalog) throw new Error(`Cannot download remoteId ${remoteId} without a catalog`);
    const controller = new AbortController();
    const cancel = () => controller.abort();
    setActive(remoteId, {progress: null, cancel});

    await restoreIfPendingDeletion(store, remoteId);
    const existingFile = findDownloadedFile(store.state.getState(), remoteId);
    if (existingFile && (await hasContent(store.fileSystem, existingFile))) return existingFile;

    const bytes = await catalog.download(remoteId, {
      signal: controller.signal,
      onProgress: progress => setActive(remoteId, {progress, cancel}),
      onQuota: quota => state.setState({quota}),
    });
    if (controller.signal.aborted) throw new AppError('canceled', `remoteId ${remoteId} canceled`);
    setActive(remoteId, {progress: 1, cancel: null});

    // Content that went missing returns under its id, which keeps its name and playback state.
    const id = existingFile?.id ?? createId(store.clock.getWallMs());
    const {file} = await addFile(store, {id, metadata: existingFile ?? metadata, remoteId, bytes});
    return file;
  }

  async function start(remoteId: string, metadata: TitleMetadata) {
    if (state.getState().activeByRemoteId[remoteId]) return null;
    try {
      return await download(remoteId, metadata);
    } catch (error) {
      if (getErrorCode(error) === 'canceled') return null;
      throw error;
    } finally {
      setActive(remoteId, undefined);
    }
  }

  return {state, start};
}
