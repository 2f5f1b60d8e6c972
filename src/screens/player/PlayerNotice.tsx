import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Action} from '../../components/Button';
import {Icon} from '../../components/Icon';
import type {IconName} from '../../components/Icon';
import {NoticeCard} from '../../components/NoticeCard';
import {ControlText} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {commonStyles} from '../../styles/common';
import {colors, spacing} from '../../styles/theme';

const MIN_WIDTH_WITH_ICON = 360;

export interface Notice {
  icon: IconName;
  message: string;
  detail?: string;
  action: Action;
}

/** `isTall` allows a second line for the message. */
export function NoticeBar({notice, isTall}: {notice: Notice; isTall?: boolean}) {
  const {icon, message, detail, action} = notice;
  const hasRoomForIcon = useWindowDimensions().width >= MIN_WIDTH_WITH_ICON;
  return (
    <View role="status">
      <NoticeCard
        messageLineCount={isTall ? 2 : 1}
        icon={hasRoomForIcon && <Icon name={icon} color="secondary" />}
        message={message}
        detail={detail}
        actions={[action]}
      />
    </View>
  );
}

/** For the compact layout, which has room for one button only. */
export function NoticePill({notice: {message, action}}: {notice: Notice}) {
  return (
    <Touchable
      label={action.label}
      accessibilityHint={message}
      onPress={action.onPress}
      style={[commonStyles.pill, styles.pill]}>
      <ControlText variant="label" color="link" maxFontSizeMultiplier={1} style={styles.text}>
        {action.label}
      </ControlText>
      <ControlText
        variant="caption"
        color="secondary"
        maxFontSizeMultiplier={1}
        style={styles.text}>
        {message}
      </ControlText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {justifyContent: 'center', paddingHorizontal: spacing.md, backgroundColor: colors.toast},
  text: {textAlign: 'center', lineHeight: 16},
});
