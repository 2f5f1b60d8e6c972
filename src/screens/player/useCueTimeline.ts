import {skipToken, useQuery} from '@tanstack/react-query';
import {createCueTimeline} from '../../domain/playback/cueTimeline';
import {useApp} from '../../hooks/AppContext';
import type {AppStore} from '../../store/appStore';
import {readDocument} from '../../store/subtitleContent';
import type {SubtitleFile} from '../../types/records';

async function loadTimeline(store: AppStore, file: SubtitleFile) {
  const {cues} = await readDocument(store.fileSystem, file);
  // The playback state that the last Player saved on closing may still be in the queue.
  await store.waitForUpdates();
  return createCueTimeline(cues);
}

/** Reads `file` again when its encoding changes or it is downloaded again. */
export function useCueTimeline(file: SubtitleFile | undefined) {
  const {store} = useApp();
  return useQuery({
    queryKey: ['timeline', file?.id, file?.encoding, file?.addedAt],
    queryFn: file ? () => loadTimeline(store, file) : skipToken,
    // The old text stays while the same file is read in another encoding.
    placeholderData: (timeline, query) =>
      file && query?.queryKey[1] === file.id ? timeline : undefined,
    structuralSharing: false,
  });
}
