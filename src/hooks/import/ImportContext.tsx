import {createContext, use, useEffect, useEffectEvent, useState} from 'react';
import type {PropsWithChildren} from 'react';
import type {Toast} from '../../components/toastStore';
import {getErrorMessage} from '../../domain/errorMessages';
import {isUnicode} from '../../domain/srt/encodings';
import {importFiles} from '../../store/importFiles';
import type {ImportOutcome, ImportSource} from '../../store/importFiles';
import {drainIncomingQueue} from '../../store/incomingQueue';
import {createTaskQueue} from '../../utils/createTaskQueue';
import {useApp} from '../AppContext';
import {ImportReportSheet} from './ImportReportSheet';
import {formatImportRemarks, summarizeBatch} from './importSummary';
import {useAppNavigation} from '../useAppNavigation';
import {useShowError} from '../useShowError';
import {useSubscription} from '../useSubscription';

const ImportContext = createContext<(() => void) | null>(null);

/**
 * The one import path, with its progress and its summary, for the picker and for incoming files.
 */
export function ImportProvider({children}: PropsWithChildren) {
  const {services, store, toasts} = useApp();
  const {openPlayer} = useAppNavigation();
  const showError = useShowError();
  const [enqueueDrain] = useState(createTaskQueue);
  const [reportedOutcomes, setReportedOutcomes] = useState<ImportOutcome[] | null>(null);

  function createSummaryToast(outcomes: ImportOutcome[]): Toast {
    const [outcome] = outcomes;
    if (!outcome || outcomes.length > 1) {
      const detailsAction = {label: 'Details', onPress: () => setReportedOutcomes(outcomes)};
      return {...summarizeBatch(outcomes), actions: [detailsAction]};
    }
    if (outcome.status === 'failed') {
      return {tone: 'error', message: getErrorMessage(outcome.error), detail: outcome.name};
    }
    const {id, encoding} = outcome.added.file;
    const action = isUnicode(encoding)
      ? {label: 'Play', onPress: () => openPlayer(id)}
      : {label: 'Text encoding', onPress: () => openPlayer(id, true)};
    return {
      tone: 'success',
      message: 'Added to library',
      detail: formatImportRemarks(outcome.added),
      actions: [action],
    };
  }

  async function importSources(sources: ImportSource[]): Promise<void> {
    if (sources.length === 0) return;
    let progressId = 0;
    const outcomes = await importFiles(store, sources, index => {
      toasts.dismiss(progressId);
      const message =
        sources.length > 1 ? `Importing ${index + 1} of ${sources.length}…` : 'Importing…';
      progressId = toasts.show({tone: 'progress', message, detail: sources[index]?.name});
    });
    toasts.dismiss(progressId);
    toasts.show(createSummaryToast(outcomes));
  }

  function importFromPicker(): void {
    services.filePicker.pickFiles().then(importSources).catch(showError);
  }

  function importIncomingFiles(): void {
    enqueueDrain(() => drainIncomingQueue(store, importSources)).catch(showError);
  }

  useSubscription(services.incomingFiles, importIncomingFiles);
  useSubscription(services.appLifecycle, state => state === 'active' && importIncomingFiles());
  // Runs after subscribing, so that no delivery falls between the two.
  const importAtLaunch = useEffectEvent(importIncomingFiles);
  useEffect(() => importAtLaunch(), []);

  return (
    <ImportContext value={importFromPicker}>
      {children}
      {reportedOutcomes && (
        <ImportReportSheet outcomes={reportedOutcomes} onClose={() => setReportedOutcomes(null)} />
      )}
    </ImportContext>
  );
}

export function useImportFromPicker(): () => void {
  const importFromPicker = use(ImportContext);
  if (!importFromPicker) throw new Error('useImportFromPicker requires an ImportProvider ancestor');
  return importFromPicker;
}
