import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {ControlText} from '../../components/Text';
import {formatFullTitle, formatLanguage} from '../../domain/library/titleLabels';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {commonStyles} from '../../styles/common';
import {colors, sizes, spacing} from '../../styles/theme';
import type {SubtitleFile} from '../../types/records';
import {useSession, useSessionState} from './SessionContext';

const BUTTON_SPAN = sizes.touchTarget + spacing.sm;

interface Props {
  file: SubtitleFile;
  isVisible: boolean;
  /** Replaces the title, and stays where it is when the rest hides. */
  notice: ReactNode;
  onOpenSheet: (sheet: 'lines' | 'options') => void;
}

export function PlayerHeader({file, isVisible, notice, onOpenSheet}: Props) {
  const session = useSession();
  const {goBack} = useAppNavigation();
  const isLocked = useSessionState(state => state.preferences.positionLocked);
  const title = isVisible && (
    <View style={styles.title}>
      <ControlText role="heading" variant="subtitle">
        {formatFullTitle(file)}
      </ControlText>
      <ControlText variant="caption" color="secondary">
        {formatLanguage(file)}
      </ControlText>
    </View>
  );

  return (
    <View style={[commonStyles.row, styles.header, !isVisible && styles.withoutButtons]}>
      {isVisible && <IconButton label="Close player" icon="chevronDown" onPress={goBack} />}
      <View style={commonStyles.fill}>{notice || title}</View>
      {isVisible && (
        <>
          <IconButton label="Lines" icon="lines" onPress={() => onOpenSheet('lines')} />
          <IconButton
            role="switch"
            label="Lock position"
            aria-checked={isLocked}
            icon={isLocked ? 'lockedFilled' : 'unlocked'}
            onPress={() => session.setPreferences({positionLocked: !isLocked})}
            style={isLocked && styles.locked}
          />
          <IconButton
            label="Player options"
            icon="options"
            onPress={() => onOpenSheet('options')}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {height: 48, pointerEvents: 'box-none'},
  withoutButtons: {paddingLeft: BUTTON_SPAN, paddingRight: BUTTON_SPAN * 3},
  title: {marginLeft: spacing.xs},
  locked: {backgroundColor: colors.selected},
});
