import {useState} from 'react';
import {View} from 'react-native';
import {Slider} from '../../components/Slider';
import {ControlText} from '../../components/Text';
import {getEndMs} from '../../domain/playback/transport';
import {commonStyles} from '../../styles/common';
import {formatTime} from '../../utils/format';
import {selectIsPlaying} from './playerSession';
import {useSession, useSessionState} from './SessionContext';

const ACCESSIBILITY_STEP_MS = 30_000;

export function Scrubber({onGestureChange}: {onGestureChange: (isActive: boolean) => void}) {
  const {dispatch} = useSession();
  const positionMs = useSessionState(state => state.displayedPositionMs);
  const endMs = useSessionState(state => getEndMs(state.playback.transport));
  // While the viewer holds the thumb, it follows the finger and not the clock.
  const [heldPositionMs, setHeldPositionMs] = useState<number | null>(null);
  const timeText = formatTime(heldPositionMs ?? positionMs);
  const isPlaying = useSessionState(selectIsPlaying);

  function startGesture(): void {
    setHeldPositionMs(positionMs);
    onGestureChange(true);
  }

  function previewPosition(targetMs: number): void {
    // A hardware keyboard changes the value without a gesture.
    const isHeld = heldPositionMs !== null;
    if (isHeld) setHeldPositionMs(targetMs);
    // During playback the seek waits for the release, since touching the end would stop it.
    if (!isHeld || !isPlaying) dispatch({type: 'seek', positionMs: Math.round(targetMs)});
  }

  function endGesture(targetMs: number): void {
    dispatch({type: 'seek', positionMs: Math.round(targetMs)});
    setHeldPositionMs(null);
    onGestureChange(false);
  }

  return (
    <View style={commonStyles.row}>
      <ControlText testID="playhead" variant="time">
        {timeText}
      </ControlText>
      <Slider
        label="Position"
        value={heldPositionMs ?? positionMs}
        valueText={`${timeText} of ${formatTime(endMs)}`}
        minimum={0}
        maximum={endMs}
        accessibilityStep={ACCESSIBILITY_STEP_MS}
        onGestureStart={startGesture}
        onChange={previewPosition}
        onGestureEnd={endGesture}
      />
      <ControlText variant="time" color="tertiary">
        {formatTime(endMs)}
      </ControlText>
    </View>
  );
}
