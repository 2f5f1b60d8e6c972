import {updateSettings} from '../store/preferences';
import type {Settings} from '../types/records';
import {useApp} from './AppContext';
import {useShowError} from './useShowError';

/** The returned function shows a failed save in a toast, and never rejects. */
export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<void> {
  const {store} = useApp();
  const showError = useShowError();
  return changes => updateSettings(store, changes).catch(showError);
}
