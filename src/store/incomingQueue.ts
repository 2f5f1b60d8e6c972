import {ignoreRejection} from '../utils/ignoreRejection';
import type {AppStore} from './appStore';
import type {ImportSource} from './importFiles';
import {getCacheDirectory} from './paths';
import {hasRecord} from './selectors';

/**
 * Passes the deliveries that native code has queued to `importSources`, then removes them. Calls
 * must not overlap. The directory name becomes the file id, so a delivery that was imported just
 * before the process died is not imported again.
 */
export async function drainIncomingQueue(
  store: AppStore,
  importSources: (sources: ImportSource[]) => Promise<void>,
): Promise<void> {
  const {fileSystem} = store;
  const queueDirectory = getCacheDirectory(fileSystem, 'incoming');
  if (!(await fileSystem.exists(queueDirectory))) return;
  const entryNames = await fileSystem.listDirectory(queueDirectory);
  const deliveryIds = entryNames.filter(name => !name.endsWith('.partial'));

  const sources: ImportSource[] = [];
  for (const fileId of deliveryIds.filter(id => !hasRecord(store.state.getState(), id))) {
    const [name = null] = await fileSystem.listDirectory(`${queueDirectory}/${fileId}`);
    // An empty directory marks a failed native copy. Its location then fails to read.
    const location = `${queueDirectory}/${fileId}/${name ?? 'missing'}`;
    sources.push({fileId, name, location, sizeBytes: null, isTemporaryCopy: true});
  }
  if (sources.length > 0) await importSources(sources);
  for (const id of deliveryIds) await ignoreRejection(fileSystem.remove(`${queueDirectory}/${id}`));
}
