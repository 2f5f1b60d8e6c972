import {useCallback, useState} from 'react';
import {useApp} from '../../hooks/AppContext';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useShowError} from '../../hooks/useShowError';
import {createShareCopy} from '../../store/shareCopies';
import type {SubtitleFile} from '../../types/records';
import {getErrorCode} from '../../utils/AppError';
import type {RunFileAction} from './fileActions';

export interface OpenFileSheet {
  kind: 'menu' | 'rename' | 'delete' | 'missing';
  file: SubtitleFile;
}

export function useFileActions() {
  const {store, services} = useApp();
  const {openPlayer} = useAppNavigation();
  const showError = useShowError();
  const [openSheet, setOpenSheet] = useState<OpenFileSheet | null>(null);

  const runAction = useCallback<RunFileAction>(
    (action, file) => {
      if (action === 'play') return openPlayer(file.id);
      if (action !== 'share') return setOpenSheet({kind: action, file});
      createShareCopy(store, file)
        .then(services.shareSheet.shareFile)
        .catch((error: unknown) => {
          if (getErrorCode(error) === 'fileNotFound') setOpenSheet({kind: 'missing', file});
          else showError(error);
        });
    },
    [openPlayer, store, services, showError],
  );

  return {openSheet, runAction, closeSheet: () => setOpenSheet(null)};
}
