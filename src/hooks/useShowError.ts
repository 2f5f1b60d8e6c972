import {useCallback} from 'react';
import {getErrorMessage} from '../domain/errorMessages';
import {useApp} from './AppContext';

/** Returns a rejection handler that shows the error in a toast, once while it keeps recurring. */
export function useShowError(): (error: unknown) => void {
  const {toasts} = useApp();
  return useCallback(
    error => {
      const message = getErrorMessage(error);
      toasts.dismissWhere(toast => toast.message === message);
      toasts.show({tone: 'error', message});
    },
    [toasts],
  );
}
