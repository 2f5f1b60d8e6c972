import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import type {ControlsVariant} from '../../domain/playback/playerLayout';
import {SKIP_STEP_MS} from '../../domain/playback/transport';
import {selectIsPlaying} from './playerSession';
import {useSession, useSessionState} from './SessionContext';

const SIZES: Record<ControlsVariant, {playButton: number; rowWidth: number}> = {
  stacked: {playButton: 76, rowWidth: 336},
  wide: {playButton: 64, rowWidth: 280},
  compact: {playButton: 46, rowWidth: 290},
};

export function TransportButtons({variant}: {variant: ControlsVariant}) {
  const {dispatch} = useSession();
  const isPlaying = useSessionState(selectIsPlaying);
  const {playButton, rowWidth} = SIZES[variant];
  return (
    <View style={[styles.row, {width: rowWidth}]}>
      <IconButton
        label="Previous line"
        icon="previousLine"
        variant="plain"
        color="secondary"
        onPress={() => dispatch({type: 'previousLine'})}
      />
      <IconButton
        label="Back 5 seconds"
        icon="skipBack"
        variant="plain"
        iconSize={34}
        onPress={() => dispatch({type: 'skip', deltaMs: -SKIP_STEP_MS})}
      />
      <IconButton
        label={isPlaying ? 'Pause' : 'Play'}
        icon={isPlaying ? 'pauseFilled' : 'playFilled'}
        variant="primary"
        size={playButton}
        iconSize={playButton * 0.38}
        onPress={() => dispatch({type: isPlaying ? 'pause' : 'play'})}
      />
      <IconButton
        label="Forward 5 seconds"
        icon="skipForward"
        variant="plain"
        iconSize={34}
        onPress={() => dispatch({type: 'skip', deltaMs: SKIP_STEP_MS})}
      />
      <IconButton
        label="Next line"
        icon="nextLine"
        variant="plain"
        color="secondary"
        onPress={() => dispatch({type: 'nextLine'})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
