import {memo, useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type {SwipeableMethods} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {Icon} from '../../components/Icon';
import {ControlText} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {commonStyles} from '../../styles/common';
import {colors, radii, spacing} from '../../styles/theme';
import type {SubtitleFile} from '../../types/records';
import {FILE_ACTIONS} from './fileActions';
import type {FileAction, RunFileAction} from './fileActions';
import {FileCard} from './FileCard';

const ACTION_WIDTH = 66;
const ACTION_GAP = 6;

function SwipeActions({onAction}: {onAction: (action: FileAction) => void}) {
  return FILE_ACTIONS.map(({name, label, icon, color}) => (
    <Touchable
      key={name}
      label={label}
      onPress={() => onAction(name)}
      style={[commonStyles.centered, styles.action, name === 'delete' && styles.deleteAction]}>
      <Icon name={icon} size={22} color={color} />
      <ControlText variant="caption" color={color}>
        {label}
      </ControlText>
    </Touchable>
  ));
}

interface Props {
  file: SubtitleFile;
  onAction: RunFileAction;
}

export const LibraryRow = memo(function LibraryRow({file, onAction}: Props) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The list recycles rows, so the open state belongs to a file rather than to this component.
  const [swipedFileId, setSwipedFileId] = useState<string | null>(null);
  const isSwiped = swipedFileId === file.id;
  if (swipedFileId !== null && !isSwiped) setSwipedFileId(null);
  useEffect(() => swipeableRef.current?.reset(), [file.id]);

  function runSwipeAction(action: FileAction): void {
    swipeableRef.current?.close();
    onAction(action, file);
  }

  return (
    <View style={[commonStyles.column, styles.row]}>
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        containerStyle={styles.swipeable}
        onSwipeableOpenStartDrag={() => setSwipedFileId(file.id)}
        onSwipeableClose={() => setSwipedFileId(null)}
        renderRightActions={() => (
          <View style={styles.actions}>
            {isSwiped && <SwipeActions onAction={runSwipeAction} />}
          </View>
        )}>
        {/* The release that ends a swipe can also arrive as a press. */}
        <FileCard file={file} onAction={action => !isSwiped && onAction(action, file)} />
      </Swipeable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {paddingBottom: spacing.sm},
  swipeable: {overflow: 'visible'},
  actions: {flexDirection: 'row', width: FILE_ACTIONS.length * (ACTION_WIDTH + ACTION_GAP)},
  action: {
    width: ACTION_WIDTH,
    marginLeft: ACTION_GAP,
    gap: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.control,
  },
  deleteAction: {backgroundColor: colors.errorSurface},
});
