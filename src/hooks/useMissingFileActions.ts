import type {ButtonProps} from '../components/Button';
import type {SubtitleFile} from '../types/records';
import {useApp} from './AppContext';
import {useDeleteFile} from './useDeleteFile';
import {useShowError} from './useShowError';

/** Returns the offers for a record whose `.srt` is gone: download it again, or remove the entry. */
export function useMissingFileActions(file: SubtitleFile): ButtonProps[] {
  const {services, downloads, toasts} = useApp();
  const deleteFile = useDeleteFile();
  const showError = useShowError();

  function downloadAgain(remoteId: string): void {
    toasts
      .showProgress('Downloading…', downloads.start(remoteId, file))
      .then(
        restoredFile => restoredFile && toasts.show({tone: 'success', message: 'Downloaded again'}),
      )
      .catch(showError);
  }

  const removeAction: ButtonProps = {
    label: 'Remove from library',
    icon: 'trash',
    variant: 'destructive',
    onPress: () => deleteFile(file),
  };
  const {remoteId} = file;
  if (remoteId === null || services.catalog === null) return [removeAction];
  return [
    {label: 'Download again', icon: 'download', onPress: () => downloadAgain(remoteId)},
    removeAction,
  ];
}
