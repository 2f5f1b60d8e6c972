import {useMemo} from 'react';
import {findFileToContinue} from '../domain/library/watchProgress';
import {useAppNavigation} from './useAppNavigation';
import {useStoreData} from './useStoreData';

/** Returns the props of `ContinueWatchingCard`, or null if nothing is partly watched. */
export function useContinueWatching() {
  const {openPlayer} = useAppNavigation();
  const {files, playbackStates} = useStoreData(data => ({
    files: data.files,
    playbackStates: data.playbackStates,
  }));
  const latest = useMemo(() => findFileToContinue(files, playbackStates), [files, playbackStates]);
  return (
    latest && {
      file: latest.file,
      progress: latest.progress,
      onPress: () => openPlayer(latest.file.id),
    }
  );
}
