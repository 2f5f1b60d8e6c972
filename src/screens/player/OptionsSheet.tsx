import {useRef, useState} from 'react';
import {Sheet} from '../../components/Sheet';
import type {SheetHandle} from '../../components/Sheet';
import {useApp} from '../../hooks/AppContext';
import {useShowError} from '../../hooks/useShowError';
import {createSyncedCopy} from '../../store/shareCopies';
import type {SubtitleFile} from '../../types/records';
import {EncodingPage} from './EncodingPage';
import {OptionsPage} from './OptionsPage';
import type {PageName} from './OptionsPage';
import {SecondaryPage} from './SecondaryPage';
import {useSession, useSessionState} from './SessionContext';
import {SpeedPage} from './SpeedPage';

const HEADINGS: Record<PageName, {title: string; subtitle?: string}> = {
  options: {title: 'Player options'},
  speed: {title: 'Speed', subtitle: 'Choose what you notice'},
  secondary: {title: 'Second subtitle', subtitle: 'Shown smaller, under the first'},
  encoding: {title: 'Text encoding', subtitle: 'Choose the one that reads correctly'},
};

interface Props {
  file: SubtitleFile;
  initialPage: PageName;
  /** Offset and font size, when the Player has no room for them. */
  hasAdjustments: boolean;
  onClose: () => void;
}

export function OptionsSheet({file, initialPage, hasAdjustments, onClose}: Props) {
  const {store, services, toasts} = useApp();
  const session = useSession();
  const showError = useShowError();
  const sheetRef = useRef<SheetHandle>(null);
  const dimLevel = useSessionState(state => state.preferences.dimLevel);
  const [page, setPage] = useState(initialPage);

  function shareSyncedCopy(): void {
    const {transport} = session.state.getState().playback;
    toasts
      .showProgress('Preparing the copy…', createSyncedCopy(store, file, transport))
      .then(services.shareSheet.shareFile)
      .catch(showError);
  }

  return (
    <Sheet
      ref={sheetRef}
      {...HEADINGS[page]}
      dimLevel={dimLevel}
      hasList={page === 'secondary'}
      isTall={page === 'secondary' || page === 'encoding'}
      onBack={page === 'options' ? undefined : () => setPage('options')}
      onClose={onClose}>
      {page === 'options' && (
        <OptionsPage
          file={file}
          hasAdjustments={hasAdjustments}
          onOpenPage={setPage}
          onShare={() => sheetRef.current?.close(shareSyncedCopy)}
        />
      )}
      {page === 'speed' && <SpeedPage />}
      {page === 'secondary' && <SecondaryPage file={file} />}
      {page === 'encoding' && <EncodingPage file={file} />}
    </Sheet>
  );
}
