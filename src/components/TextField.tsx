import {useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import type {TextInputProps} from 'react-native';
import {commonStyles} from '../styles/common';
import {colors, fonts, sizes, spacing, textColors} from '../styles/theme';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {IconButton} from './IconButton';
import {Text} from './Text';

interface Props extends Omit<TextInputProps, 'style'> {
  /** The accessible name, and the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  icon?: IconName;
  errorMessage?: string | null;
  /** Replaces the button that clears the field. */
  submitButton?: ReactNode;
}

export function TextField({label, icon = 'search', errorMessage, submitButton, ...props}: Props) {
  const [isFocused, setIsFocused] = useState(false);
  const clearButton = props.value !== '' && (
    <IconButton
      label="Clear text"
      icon="close"
      variant="plain"
      iconSize={18}
      color="secondary"
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <View>
      <View
        style={[
          commonStyles.pill,
          commonStyles.row,
          styles.field,
          Boolean(submitButton) && styles.tallField,
          isFocused && styles.focused,
          Boolean(errorMessage) && styles.invalid,
        ]}>
        <Icon name={icon} color="secondary" />
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={textColors.tertiary}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          autoCorrect={false}
          returnKeyType="search"
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...props}
        />
        {submitButton ?? clearButton}
      </View>
      {Boolean(errorMessage) && (
        <Text role="alert" aria-live="polite" variant="detail" color="error" style={styles.error}>
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {minHeight: 48, paddingLeft: spacing.lg, paddingRight: spacing.xs + 1},
  tallField: {minHeight: sizes.searchField},
  focused: {borderColor: colors.accent, borderBottomColor: colors.accent},
  invalid: {borderColor: textColors.error, borderBottomColor: textColors.error},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    paddingVertical: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: textColors.primary,
  },
  error: {marginTop: spacing.sm, marginHorizontal: spacing.lg},
});
