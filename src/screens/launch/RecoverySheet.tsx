import {MessageSheet} from '../../components/MessageSheet';
import type {StoreRecovery} from '../../store/storeFile';

const TEXTS: Record<StoreRecovery, {title: string; message: string}> = {
  restored: {
    title: 'Library restored',
    message:
      'Your library list was damaged, so Cuelight went back to its backup. Your very last change may be missing.',
  },
  reset: {
    title: 'Library rebuilt',
    message:
      'Your library list was damaged and has been set aside. The subtitles on this device are listed as “Recovered subtitle”, ready to rename.',
  },
};

export function RecoverySheet({recovery, onClose}: {recovery: StoreRecovery; onClose: () => void}) {
  return <MessageSheet {...TEXTS[recovery]} dismissLabel="OK" onClose={onClose} />;
}
