import {formatFullTitle} from '../domain/library/titleLabels';
import {completeDeletion, deleteFile, UNDO_WINDOW_MS, undoDeletion} from '../store/deletion';
import type {SubtitleFile} from '../types/records';
import {ignoreRejection} from '../utils/ignoreRejection';
import {useApp} from './AppContext';
import {useShowError} from './useShowError';

/** Returns a function that deletes a file and offers Undo. */
export function useDeleteFile(): (file: SubtitleFile) => void {
  const {store, toasts} = useApp();
  const showError = useShowError();

  function offerUndo(file: SubtitleFile): void {
    toasts.show({
      tone: 'deletion',
      message: 'Deleted',
      detail: formatFullTitle(file),
      durationMs: UNDO_WINDOW_MS,
      actions: [{label: 'Undo', onPress: () => restoreFile(file)}],
      onExpire: () => void ignoreRejection(completeDeletion(store, file.id)),
    });
  }

  function restoreFile(file: SubtitleFile): void {
    undoDeletion(store, file.id).catch(error => {
      showError(error);
      offerUndo(file);
    });
  }

  return file => void deleteFile(store, file.id).then(() => offerUndo(file), showError);
}
