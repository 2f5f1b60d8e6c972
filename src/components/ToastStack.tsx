import {StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {commonStyles} from '../styles/common';
import {spacing, TRANSITION_MS} from '../styles/theme';
import {Icon} from './Icon';
import {NoticeCard} from './NoticeCard';
import {Spinner} from './Spinner';
import type {ToastStore} from './toastStore';
import {useBottomClearance} from './useTabBarMetrics';

const TONE_ICONS = {
  success: <Icon name="successFilled" size={22} color="success" />,
  error: <Icon name="errorFilled" size={22} color="error" />,
  deletion: <Icon name="trash" size={22} color="secondary" />,
  progress: <Spinner label="In progress" />,
};
const MAX_VISIBLE_COUNT = 4;

export function ToastStack({toastStore, hasTabBar}: {toastStore: ToastStore; hasTabBar: boolean}) {
  const toasts = useStore(toastStore.state, state => state.toasts);
  const {left, right} = useSafeAreaInsets();
  const bottom = useBottomClearance(hasTabBar) + (hasTabBar ? spacing.sm : 0);

  return (
    <View style={[styles.stack, {bottom, left, right}]}>
      {toasts.slice(-MAX_VISIBLE_COUNT).map(({id, tone, message, detail, actions}) => (
        <Animated.View
          key={id}
          role="status"
          entering={FadeIn.duration(TRANSITION_MS)}
          style={commonStyles.column}>
          <NoticeCard
            icon={TONE_ICONS[tone]}
            message={message}
            detail={detail}
            actions={actions?.map(({label, onPress}) => ({
              label,
              onPress: () => {
                toastStore.dismiss(id);
                onPress();
              },
            }))}
          />
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
});
