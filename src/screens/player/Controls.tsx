import {StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import type {ControlsVariant} from '../../domain/playback/playerLayout';
import {commonStyles} from '../../styles/common';
import {spacing, TRANSITION_MS} from '../../styles/theme';
import type {SubtitleFile} from '../../types/records';
import {FontSizeControl} from './FontSizeControl';
import {PrimaryOffsetControl} from './OffsetControl';
import {PlayerHeader} from './PlayerHeader';
import {NoticeBar, NoticePill} from './PlayerNotice';
import type {Notice} from './PlayerNotice';
import {Scrubber} from './Scrubber';
import {TransportButtons} from './TransportButtons';

interface Props {
  file: SubtitleFile;
  variant: ControlsVariant;
  /** When false, only the notice shows. */
  isVisible: boolean;
  notice: Notice | null;
  onGestureChange: (isActive: boolean) => void;
  onOpenSheet: (sheet: 'lines' | 'options') => void;
}

function ControlRows({variant, onGestureChange}: Pick<Props, 'variant' | 'onGestureChange'>) {
  const offsetControl = <PrimaryOffsetControl />;
  const fontSizeControl = <FontSizeControl onGestureChange={onGestureChange} />;
  return (
    <Animated.View
      entering={FadeIn.duration(TRANSITION_MS)}
      pointerEvents="box-none"
      style={[styles.rows, variant === 'stacked' && [commonStyles.column, commonStyles.stack]]}>
      <View style={[styles.passThrough, commonStyles.row, styles.transportRow]}>
        {variant === 'wide' && offsetControl}
        <TransportButtons variant={variant} />
        {variant === 'wide' && fontSizeControl}
      </View>
      <Scrubber onGestureChange={onGestureChange} />
      {variant === 'stacked' && (
        <View style={commonStyles.row}>
          {offsetControl}
          {fontSizeControl}
        </View>
      )}
    </Animated.View>
  );
}

export function Controls({file, variant, isVisible, notice, onGestureChange, onOpenSheet}: Props) {
  const InlineNotice = variant === 'wide' ? NoticeBar : NoticePill;
  const inlineNotice = notice && variant !== 'stacked' && <InlineNotice notice={notice} />;
  return (
    <View
      style={[styles.passThrough, commonStyles.fill, variant !== 'compact' && styles.topMargin]}>
      <PlayerHeader
        file={file}
        isVisible={isVisible}
        notice={inlineNotice}
        onOpenSheet={onOpenSheet}
      />
      {variant === 'stacked' && (
        <View style={[styles.passThrough, commonStyles.column, styles.noticeSlot]}>
          {notice && <NoticeBar notice={notice} isTall />}
        </View>
      )}
      {isVisible && <ControlRows variant={variant} onGestureChange={onGestureChange} />}
    </View>
  );
}

const styles = StyleSheet.create({
  passThrough: {pointerEvents: 'box-none'},
  topMargin: {paddingTop: spacing.sm},
  noticeSlot: {minHeight: 88, justifyContent: 'center'},
  rows: {flex: 1, justifyContent: 'center'},
  transportRow: {justifyContent: 'center', gap: spacing.lg},
});
