import {useState} from 'react';
import {useStore} from 'zustand';
import {useApp} from '../../hooks/AppContext';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useConnectivity} from '../../hooks/useConnectivity';
import {useShowError} from '../../hooks/useShowError';
import type {SearchResult} from '../../types/catalog';
import type {SubtitleFile} from '../../types/records';

export function useDownload(result: SearchResult) {
  const {downloads, toasts} = useApp();
  const {openPlayer, openTab, isScreenFocused} = useAppNavigation();
  const {trackReachability} = useConnectivity();
  const showError = useShowError();
  const activeDownload = useStore(
    downloads.state,
    state => state.activeByRemoteId[result.remoteId],
  );
  const quota = useStore(downloads.state, state => state.quota);
  const [error, setError] = useState<unknown>(null);

  function showAddedToast(file: SubtitleFile): void {
    toasts.show({
      tone: 'success',
      message: 'Added to library',
      actions: [
        {label: 'Play', onPress: () => openPlayer(file.id)},
        {label: 'Library', onPress: () => openTab('Library')},
      ],
    });
  }

  async function startDownload(): Promise<void> {
    setError(null);
    try {
      const file = await trackReachability(downloads.start(result.remoteId, result));
      if (file) showAddedToast(file);
    } catch (downloadError) {
      if (isScreenFocused()) setError(downloadError);
      else showError(downloadError);
    }
  }

  return {activeDownload, quota, error, startDownload};
}
