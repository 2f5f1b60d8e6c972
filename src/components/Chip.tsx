import {StyleSheet} from 'react-native';
import {commonStyles} from '../styles/common';
import {spacing} from '../styles/theme';
import type {Action} from './Button';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {ControlText} from './Text';
import {Touchable} from './Touchable';

interface Props extends Action {
  icon: IconName;
  /** Precedes `label` in the accessible name, as in "Language: French". */
  settingName?: string;
  hasChevron?: boolean;
}

export function Chip({label, onPress, icon, settingName, hasChevron}: Props) {
  return (
    <Touchable
      label={settingName ? `${settingName}: ${label}` : label}
      onPress={onPress}
      style={[commonStyles.pill, commonStyles.row, styles.chip]}>
      <Icon name={icon} size={18} />
      <ControlText variant="label" style={commonStyles.shrink}>
        {label}
      </ControlText>
      {hasChevron && <Icon name="chevronDown" size={14} color="secondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {flexShrink: 1, gap: 6, paddingHorizontal: spacing.md + 2},
});
