import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {commonStyles} from '../styles/common';
import {spacing} from '../styles/theme';
import type {TextColor} from '../styles/theme';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Spinner} from './Spinner';
import {Text} from './Text';
import {Touchable} from './Touchable';
import type {TouchableProps} from './Touchable';

interface ContentProps {
  title: string;
  description?: string;
  value?: string;
  icon?: IconName;
  iconColor?: TextColor;
  color?: TextColor;
}

type Props = ContentProps &
  Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled' | 'onPress'> & {accessory?: ReactNode};

function RowContent({title, description, value, icon, color, iconColor = color}: ContentProps) {
  return (
    <>
      {icon && <Icon name={icon} color={iconColor ?? 'secondary'} />}
      <View style={commonStyles.fill}>
        <Text numberOfLines={3} color={color}>
          {title}
        </Text>
        {Boolean(description) && (
          <Text variant="detail" color="secondary">
            {description}
          </Text>
        )}
      </View>
      {Boolean(value) && (
        <Text variant="detail" color="secondary" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      )}
    </>
  );
}

/** A row that only informs. */
export function InfoRow(props: ContentProps) {
  return (
    <View accessible style={styles.row}>
      <RowContent {...props} />
    </View>
  );
}

export function ListRow({
  role,
  'aria-checked': isChecked,
  disabled,
  onPress,
  accessory,
  ...content
}: Props) {
  return (
    <Touchable
      label={[content.title, content.value, content.description].filter(Boolean).join(', ')}
      role={role}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}>
      <RowContent {...content} />
      {accessory}
    </Touchable>
  );
}

/** A row that opens another sheet or page. */
export function NavigationRow(props: Props) {
  return <ListRow accessory={<Icon name="chevronRight" size={16} color="tertiary" />} {...props} />;
}

/** One of several exclusive choices. */
export function OptionRow({
  isSelected,
  isBusy,
  ...props
}: Props & {isSelected: boolean; isBusy?: boolean}) {
  const selectedMark = isBusy ? (
    <Spinner label="Applying" />
  ) : (
    <Icon name="successFilled" color="link" />
  );
  const mark = <View style={styles.mark}>{isSelected && selectedMark}</View>;
  return <ListRow role="radio" aria-checked={isSelected} accessory={mark} {...props} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  value: {maxWidth: '42%', textAlign: 'right'},
  mark: {width: 20},
});
