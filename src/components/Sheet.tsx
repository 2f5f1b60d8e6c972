import {useEffect, useImperativeHandle, useRef} from 'react';
import type {PropsWithChildren, ReactNode, Ref} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import type {ActionSheetRef} from 'react-native-actions-sheet';
import {useReducedMotion} from 'react-native-reanimated';
import {commonStyles} from '../styles/common';
import {colors, radii, sizes, spacing} from '../styles/theme';
import {DimOverlay} from './DimOverlay';
import {SheetHeader} from './SheetHeader';
import type {SheetHeaderProps} from './SheetHeader';
import {useIsShortWindow} from './useIsShortWindow';

/** iOS drops a modal that is presented while another is still being dismissed. */
const DISMISSAL_DELAY_MS = 150;
const TALL_SHEET_FRACTION = 0.82;

export interface SheetHandle {
  /** `afterClose` runs once it is safe to present another sheet or the system's share sheet. */
  close(afterClose?: () => void): void;
}

interface Props extends Omit<SheetHeaderProps, 'onClose'> {
  ref?: Ref<SheetHandle>;
  /** Called after the closing animation. The parent must then unmount the sheet. */
  onClose: () => void;
  /** The children are a list that scrolls itself, so the sheet takes a fixed height. */
  hasList?: boolean;
  /** Takes the same fixed height without a list. */
  isTall?: boolean;
  /** Guards typed text against a stray tap outside the sheet. */
  hasUnsavedInput?: boolean;
  dimLevel?: number;
  children: ReactNode;
}

function SheetScrollView({children}: PropsWithChildren) {
  return (
    <ScrollView
      focusable
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContent}>
      {children}
    </ScrollView>
  );
}

/** Opens when it is mounted. Android's back button closes it before the screen beneath. */
export function Sheet({
  ref,
  onClose,
  hasList,
  isTall = hasList,
  hasUnsavedInput,
  dimLevel = 0,
  children,
  ...header
}: Props) {
  const actionSheetRef = useRef<ActionSheetRef>(null);
  const afterCloseRef = useRef<() => void>(undefined);
  const isMotionReduced = useReducedMotion();
  const isShortWindow = useIsShortWindow();
  const tallHeight = useWindowDimensions().height * (isShortWindow ? 1 : TALL_SHEET_FRACTION);

  function close(afterClose?: () => void): void {
    afterCloseRef.current = afterClose;
    actionSheetRef.current?.hide();
  }

  function handleClose(): void {
    onClose();
    if (afterCloseRef.current) setTimeout(afterCloseRef.current, DISMISSAL_DELAY_MS);
  }

  useImperativeHandle(ref, () => ({close}));
  useEffect(() => actionSheetRef.current?.show(), []);

  return (
    <ActionSheet
      ref={actionSheetRef}
      animated={!isMotionReduced}
      closeOnTouchBackdrop={!hasUnsavedInput}
      defaultOverlayOpacity={0.65}
      disableElevation
      overdrawEnabled={false}
      backdropProps={{accessible: false, tabIndex: -1}}
      containerStyle={styles.sheet}
      ExtraOverlayComponent={<DimOverlay level={dimLevel} />}
      onClose={handleClose}>
      <View
        onAccessibilityEscape={() => close()}
        style={[commonStyles.shrink, isTall && {height: tallHeight}]}>
        <SheetHeader {...header} onClose={() => close()} />
        {hasList ? children : <SheetScrollView>{children}</SheetScrollView>}
      </View>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  scrollContent: {gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
});
