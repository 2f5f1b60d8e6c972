import {StyleSheet, View} from 'react-native';
import {ControlText} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {OFFSET_STEP_MS} from '../../domain/playback/transport';
import {commonStyles} from '../../styles/common';
import {useSession, useSessionState} from './SessionContext';
import {useRepeatWhileHeld} from './useRepeatWhileHeld';

/** Shared with the font size control, which sits beside this one at the same size. */
export const ADJUSTMENT_SIZE = {flexGrow: 1, flexShrink: 1, flexBasis: 0, height: 52};

function StepButton({label, text, onStep}: {label: string; text: string; onStep: () => void}) {
  return (
    <Touchable
      label={label}
      {...useRepeatWhileHeld(onStep)}
      style={[commonStyles.centered, styles.step]}>
      <ControlText variant="label" color="secondary" maxFontSizeMultiplier={1.1}>
        {text}
      </ControlText>
    </Touchable>
  );
}

function formatOffset(offsetMs: number): {amount: string; direction: string} {
  const seconds = `${(Math.abs(offsetMs) / 1000).toFixed(1)} s`;
  if (offsetMs === 0) return {amount: seconds, direction: 'offset'};
  return offsetMs > 0
    ? {amount: `+${seconds}`, direction: 'earlier'}
    : {amount: `−${seconds}`, direction: 'later'};
}

interface Props {
  /** What moves, as the accessible names call it. */
  subject: string;
  offsetMs: number;
  onChange: (offsetMs: number) => void;
}

export function OffsetControl({subject, offsetMs, onChange}: Props) {
  const {amount, direction} = formatOffset(offsetMs);
  return (
    <View style={[commonStyles.pill, styles.control]}>
      <StepButton
        label={`Show ${subject} later`}
        text="−0.5"
        onStep={() => onChange(offsetMs - OFFSET_STEP_MS)}
      />
      <Touchable
        label={`Reset ${subject} timing, now ${amount} ${direction}`}
        onPress={() => onChange(0)}
        style={[commonStyles.centered, styles.value]}>
        <ControlText variant="bodyStrong" maxFontSizeMultiplier={1.1} style={styles.amount}>
          {amount}
        </ControlText>
        <ControlText variant="caption" color="secondary" maxFontSizeMultiplier={1.1}>
          {direction}
        </ControlText>
      </Touchable>
      <StepButton
        label={`Show ${subject} earlier`}
        text="+0.5"
        onStep={() => onChange(offsetMs + OFFSET_STEP_MS)}
      />
    </View>
  );
}

export function PrimaryOffsetControl() {
  const {dispatch} = useSession();
  const offsetMs = useSessionState(state => state.playback.transport.offsetMs);
  return (
    <OffsetControl
      subject="subtitles"
      offsetMs={offsetMs}
      onChange={value => dispatch({type: 'setOffset', offsetMs: value})}
    />
  );
}

const styles = StyleSheet.create({
  control: {...ADJUSTMENT_SIZE, minWidth: 160, flexDirection: 'row'},
  step: {flex: 1},
  value: {minWidth: 68},
  amount: {lineHeight: 18, fontVariant: ['tabular-nums']},
});
