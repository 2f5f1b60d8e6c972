import type {IconName} from '../../components/Icon';
import type {TextColor} from '../../styles/theme';
import type {SubtitleFile} from '../../types/records';

export type FileAction = 'play' | 'menu' | 'share' | 'rename' | 'delete';
export type RunFileAction = (action: FileAction, file: SubtitleFile) => void;

/** Offered by the swipe, the menu and screen readers alike. */
export const FILE_ACTIONS: {name: FileAction; label: string; icon: IconName; color: TextColor}[] = [
  {name: 'share', label: 'Share', icon: 'share', color: 'primary'},
  {name: 'rename', label: 'Rename', icon: 'rename', color: 'primary'},
  {name: 'delete', label: 'Delete', icon: 'trash', color: 'error'},
];
