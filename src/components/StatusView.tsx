import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Stop, Text as SvgText} from 'react-native-svg';
import {commonStyles} from '../styles/common';
import {fonts, spacing, textColors} from '../styles/theme';
import {Button} from './Button';
import type {ButtonProps} from './Button';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Text} from './Text';
import {useIsShortWindow} from './useIsShortWindow';

function FadingHeadline({text, height}: {text: string; height: number}) {
  const id = useId();
  return (
    <Svg width="100%" height={height} viewBox="0 0 360 64">
      <Defs>
        <LinearGradient id={id} gradientUnits="userSpaceOnUse" x1={0} y1={10} x2={0} y2={62}>
          <Stop offset={0} stopColor={textColors.primary} stopOpacity={0.38} />
          <Stop offset={1} stopColor={textColors.primary} stopOpacity={0.06} />
        </LinearGradient>
      </Defs>
      <SvgText
        x={180}
        y={48}
        textAnchor="middle"
        fontFamily={fonts.extraBold}
        fontSize={50}
        letterSpacing={-1.5}
        fill={`url(#${id})`}>
        {text}
      </SvgText>
    </Svg>
  );
}

export interface StatusViewProps {
  icon: IconName;
  /** Decorative, and at most 13 characters. */
  headline: string;
  message: string;
  actions?: ButtonProps[];
}

/** An empty or failed state, with the way forward. */
export function StatusView({icon, headline, message, actions = []}: StatusViewProps) {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={[commonStyles.centered, styles.container, isShortWindow && styles.shortContainer]}>
      {!isShortWindow && (
        <View style={styles.icon}>
          <Icon name={icon} size={96} />
        </View>
      )}
      <View aria-hidden style={styles.headline}>
        <FadingHeadline text={headline} height={isShortWindow ? 44 : 64} />
      </View>
      <Text role="alert" color="secondary" style={[commonStyles.centeredText, styles.message]}>
        {message}
      </Text>
      <View style={[styles.actions, isShortWindow && styles.shortActions]}>
        {actions.map((action, index) => (
          <Button key={action.label} variant={index === 0 ? 'primary' : 'secondary'} {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, paddingTop: spacing.lg, paddingBottom: spacing.xxl * 2},
  shortContainer: {paddingTop: 0, paddingBottom: 0},
  icon: {opacity: 0.17, marginBottom: spacing.sm},
  headline: {alignSelf: 'stretch'},
  message: {maxWidth: 290},
  actions: {minWidth: 220, marginTop: spacing.xl, gap: spacing.sm},
  shortActions: {marginTop: spacing.md},
});
