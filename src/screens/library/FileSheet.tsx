import {useRef} from 'react';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {MessageSheet} from '../../components/MessageSheet';
import {Sheet} from '../../components/Sheet';
import type {SheetHandle} from '../../components/Sheet';
import {formatFullTitle} from '../../domain/library/titleLabels';
import {useDeleteFile} from '../../hooks/useDeleteFile';
import {useMissingFileActions} from '../../hooks/useMissingFileActions';
import {FILE_ACTIONS} from './fileActions';
import type {RunFileAction} from './fileActions';
import {RenameSheet} from './RenameSheet';
import type {OpenFileSheet} from './useFileActions';

interface Props extends OpenFileSheet {
  onAction: RunFileAction;
  onClose: () => void;
}

function MenuSheet({file, onAction, onClose}: Props) {
  const sheetRef = useRef<SheetHandle>(null);
  return (
    <Sheet
      ref={sheetRef}
      title={formatFullTitle(file)}
      subtitle={file.releaseName ?? undefined}
      onClose={onClose}>
      <ListGroup>
        {FILE_ACTIONS.map(({name, label, icon, color}) => (
          <ListRow
            key={name}
            title={label}
            icon={icon}
            color={color}
            onPress={() => sheetRef.current?.close(() => onAction(name, file))}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

function DeleteSheet({file, onClose}: Props) {
  const deleteFile = useDeleteFile();
  return (
    <MessageSheet
      title="Delete this subtitle?"
      message={`“${formatFullTitle(file)}” and your place in it will be removed from this device.`}
      actions={[
        {label: 'Delete', icon: 'trash', variant: 'destructive', onPress: () => deleteFile(file)},
      ]}
      dismissLabel="Cancel"
      onClose={onClose}
    />
  );
}

function MissingFileSheet({file, onClose}: Props) {
  return (
    <MessageSheet
      title="File not found"
      message={`The file for “${formatFullTitle(file)}” is no longer on this device.`}
      actions={useMissingFileActions(file)}
      dismissLabel="Keep in library"
      onClose={onClose}
    />
  );
}

const SHEETS = {
  menu: MenuSheet,
  rename: RenameSheet,
  delete: DeleteSheet,
  missing: MissingFileSheet,
};

export function FileSheet(props: Props) {
  const KindSheet = SHEETS[props.kind];
  return <KindSheet {...props} />;
}
