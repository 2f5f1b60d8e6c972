import {useEffect} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {clampCenter} from '../../domain/playback/overlayPosition';
import type {Interval} from '../../domain/playback/overlayPosition';
import {useSession, useSessionState} from './SessionContext';

export interface OverlayGeometry {
  surfaceSize: {width: number; height: number};
  horizontalBounds: Interval;
  /** Where the text may be shown now, which excludes the controls while they are visible. */
  verticalBounds: Interval;
  /** Where the text may be moved to. */
  dragBounds: Interval;
}

interface Point {
  x: number;
  y: number;
}

/** Moves the text block on the UI thread. `center` is in fractions of the surface. */
export function useOverlayDrag(
  {surfaceSize: {width, height}, horizontalBounds, verticalBounds, dragBounds}: OverlayGeometry,
  onDragChange: (isDragging: boolean) => void,
) {
  const session = useSession();
  const {overlayX, overlayY, positionLocked} = useSessionState(state => state.preferences);
  const center = useSharedValue<Point>({x: overlayX, y: overlayY});
  const blockSize = useSharedValue({width: 0, height: 0});
  /** From the finger to the center of the block, in points. */
  const grabOffset = useSharedValue<Point>({x: 0, y: 0});
  useEffect(() => center.set({x: overlayX, y: overlayY}), [center, overlayX, overlayY]);

  function getDisplayedCenter(): Point {
    'worklet';
    return {
      x: clampCenter(center.get().x * width, blockSize.get().width, horizontalBounds),
      y: clampCenter(center.get().y * height, blockSize.get().height, verticalBounds),
    };
  }

  function toClampedFractions(x: number, y: number): Point {
    'worklet';
    return {
      x: clampCenter(x, blockSize.get().width, horizontalBounds) / width,
      y: clampCenter(y, blockSize.get().height, dragBounds) / height,
    };
  }

  function saveCenter({x, y}: Point): void {
    session.setPreferences({overlayX: x, overlayY: y});
  }

  function moveBy(xFraction: number, yFraction: number): void {
    const {x, y} = getDisplayedCenter();
    saveCenter(toClampedFractions(x + xFraction * width, y + yFraction * height));
  }

  const panGesture = Gesture.Pan()
    .withTestId('subtitle-drag')
    .enabled(!positionLocked)
    .onBegin(({absoluteX, absoluteY}) => {
      const {x, y} = getDisplayedCenter();
      grabOffset.set({x: x - absoluteX, y: y - absoluteY});
    })
    .onStart(() => scheduleOnRN(onDragChange, true))
    .onUpdate(({absoluteX, absoluteY}) => {
      center.set(
        toClampedFractions(absoluteX + grabOffset.get().x, absoluteY + grabOffset.get().y),
      );
    })
    .onEnd(() => {
      scheduleOnRN(saveCenter, center.get());
      scheduleOnRN(onDragChange, false);
    });

  function handleBlockLayout({nativeEvent: {layout}}: LayoutChangeEvent): void {
    blockSize.set({width: layout.width, height: layout.height});
  }

  return {center, panGesture, moveBy, handleBlockLayout};
}
