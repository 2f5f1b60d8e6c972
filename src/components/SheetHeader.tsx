import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {commonStyles} from '../styles/common';
import {spacing} from '../styles/theme';
import {IconButton} from './IconButton';
import {ControlText} from './Text';
import {useIsShortWindow} from './useIsShortWindow';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  /** Shown under the title, or beside it in a window that is short and wide. */
  searchField?: ReactNode;
  onBack?: () => void;
  onClose: () => void;
}

export function SheetHeader({title, subtitle, searchField, onBack, onClose}: SheetHeaderProps) {
  const isShortWindow = useIsShortWindow();
  const {width, height} = useWindowDimensions();
  const hasInlineField = isShortWindow && width > height && searchField !== undefined;
  return (
    <View style={[styles.header, isShortWindow && styles.shortHeader]}>
      <View style={[commonStyles.row, styles.titleRow]}>
        {onBack && <IconButton label="Back" icon="back" onPress={onBack} />}
        <View style={hasInlineField ? styles.inlineTitle : commonStyles.fill}>
          <ControlText role="heading" variant="title" numberOfLines={isShortWindow ? 1 : 2}>
            {title}
          </ControlText>
          {subtitle && !isShortWindow && (
            <ControlText variant="detail" color="secondary" numberOfLines={2}>
              {subtitle}
            </ControlText>
          )}
        </View>
        {hasInlineField && <View style={commonStyles.fill}>{searchField}</View>}
        <IconButton label="Close" icon="close" onPress={onClose} />
      </View>
      {!hasInlineField && searchField}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.lg + 4,
    paddingBottom: spacing.md,
  },
  shortHeader: {paddingTop: spacing.sm, paddingRight: spacing.sm, paddingBottom: spacing.sm},
  titleRow: {gap: spacing.sm + 2},
  inlineTitle: {maxWidth: '30%'},
});
