import {FlashList} from '@shopify/flash-list';
import type {FlashListProps, FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, useState} from 'react';
import type {Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {Chip} from '../../components/Chip';
import {useIsShortWindow} from '../../components/useIsShortWindow';
import {useApp} from '../../hooks/AppContext';
import {commonStyles} from '../../styles/common';
import {colors, radii, spacing} from '../../styles/theme';
import type {Cue} from '../../types/cue';
import {LineRow} from './LineRow';
import {useSessionState} from './SessionContext';

/** How many earlier lines show above the current one, where there is room. */
const CONTEXT_LINE_COUNT = 3;
/** A scroll event this long after the list last moved itself comes from the viewer. */
const AUTO_SCROLL_SETTLE_MS = 900;

interface Props extends Pick<
  FlashListProps<Cue>,
  'initialScrollIndex' | 'onLoad' | 'onScroll' | 'onScrollBeginDrag'
> {
  ref?: Ref<FlashListRef<Cue>>;
  cues: Cue[];
  onSelect: (cue: Cue) => void;
}

export function LineList({cues, onSelect, ...listProps}: Props) {
  return (
    <FlashList
      data={cues}
      keyExtractor={cue => String(cue.index)}
      renderItem={({item}) => <LineRow cue={item} onSelect={onSelect} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

/** Opens at the current line, and keeps it in view until the viewer scrolls. */
export function FollowingLineList({cues, onSelect}: Pick<Props, 'cues' | 'onSelect'>) {
  const {clock} = useApp().services;
  const listRef = useRef<FlashListRef<Cue>>(null);
  const autoScrollTimeRef = useRef(Infinity);
  const isMotionReduced = useReducedMotion();
  const contextLineCount = useIsShortWindow() ? 0 : CONTEXT_LINE_COUNT;
  const topIndex = useSessionState(state => Math.max(state.lineIndex - contextLineCount, 0));
  const [initialIndex] = useState(topIndex);
  const [isLoaded, setIsLoaded] = useState(false);
  const [isFollowing, setIsFollowing] = useState(true);

  useEffect(() => {
    if (!isLoaded || !isFollowing) return;
    autoScrollTimeRef.current = clock.getMonotonicMs();
    void listRef.current?.scrollToIndex({
      index: topIndex,
      animated: !isMotionReduced,
    });
  }, [clock, topIndex, isLoaded, isFollowing, isMotionReduced]);

  // A screen reader or a mouse wheel scrolls without a drag.
  function handleScroll(): void {
    const timeSinceAutoScrollMs = clock.getMonotonicMs() - autoScrollTimeRef.current;
    if (timeSinceAutoScrollMs > AUTO_SCROLL_SETTLE_MS) setIsFollowing(false);
  }

  return (
    <View style={commonStyles.fill}>
      <LineList
        ref={listRef}
        cues={cues}
        initialScrollIndex={initialIndex}
        onSelect={onSelect}
        onLoad={() => setIsLoaded(true)}
        onScroll={handleScroll}
        onScrollBeginDrag={() => setIsFollowing(false)}
      />
      {!isFollowing && (
        <View style={styles.returnButton}>
          <Chip icon="history" label="Back to current line" onPress={() => setIsFollowing(true)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl * 2},
  returnButton: {
    position: 'absolute',
    bottom: spacing.sm,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.toast,
  },
});
