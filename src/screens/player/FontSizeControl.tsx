import {StyleSheet, View} from 'react-native';
import {FontSizeSlider} from '../../components/FontSizeSlider';
import {ControlText} from '../../components/Text';
import {commonStyles} from '../../styles/common';
import {spacing} from '../../styles/theme';
import {ADJUSTMENT_SIZE} from './OffsetControl';
import {useSession, useSessionState} from './SessionContext';

export function FontSizeControl({
  onGestureChange,
}: {
  onGestureChange?: (isActive: boolean) => void;
}) {
  const session = useSession();
  const fontSizePt = useSessionState(state => state.preferences.fontSizePt);
  return (
    <View style={[commonStyles.pill, commonStyles.row, styles.control]}>
      <ControlText aria-hidden variant="caption" color="secondary" style={styles.smallMark}>
        A
      </ControlText>
      <FontSizeSlider
        value={fontSizePt}
        onChange={value => session.setPreferences({fontSizePt: value})}
        onGestureStart={() => onGestureChange?.(true)}
        onGestureEnd={() => onGestureChange?.(false)}
      />
      <ControlText aria-hidden variant="title" color="secondary" style={styles.largeMark}>
        A
      </ControlText>
    </View>
  );
}

const styles = StyleSheet.create({
  control: ADJUSTMENT_SIZE,
  smallMark: {marginLeft: spacing.lg},
  largeMark: {marginRight: spacing.lg},
});
