import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {CueLines} from '../../components/CueLines';
import {ControlText} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {stripMarkup} from '../../domain/srt/markup';
import {commonStyles} from '../../styles/common';
import {colors, radii, spacing, textColors} from '../../styles/theme';
import type {Cue} from '../../types/cue';
import {formatTime} from '../../utils/format';
import {useSessionState} from './SessionContext';

interface Props {
  cue: Cue;
  onSelect: (cue: Cue) => void;
}

export const LineRow = memo(function LineRow({cue, onSelect}: Props) {
  const isCurrent = useSessionState(state => state.lineIndex === cue.index);
  const timeText = formatTime(cue.startMs);
  return (
    <Touchable
      label={`${isCurrent ? 'Current line: ' : ''}${stripMarkup(cue.text)}, ${timeText}`}
      onPress={() => onSelect(cue)}
      style={[styles.row, isCurrent && styles.current]}>
      <ControlText variant="time" color={isCurrent ? 'link' : 'tertiary'} style={styles.time}>
        {timeText}
      </ControlText>
      <View style={commonStyles.fill}>
        <CueLines cueText={cue.text} style={[styles.text, isCurrent && styles.currentText]} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md, padding: spacing.md, borderRadius: radii.cover + 4},
  current: {backgroundColor: colors.accentSurface},
  time: {lineHeight: 22},
  text: {fontSize: 16, lineHeight: 22, color: textColors.secondary},
  currentText: {color: textColors.primary},
});
