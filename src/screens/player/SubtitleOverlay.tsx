import {StyleSheet, View} from 'react-native';
import type {AccessibilityActionEvent} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {getAnchor} from '../../domain/playback/overlayPosition';
import {CueBlock} from './CueBlock';
import {useSessionState} from './SessionContext';
import {useOverlayDrag} from './useOverlayDrag';
import type {OverlayGeometry} from './useOverlayDrag';

const MOVE_STEP = 0.1;
const MOVE_ACTIONS = [
  {name: 'moveUp', label: 'Move up', x: 0, y: -MOVE_STEP},
  {name: 'moveDown', label: 'Move down', x: 0, y: MOVE_STEP},
  {name: 'moveLeft', label: 'Move left', x: -MOVE_STEP, y: 0},
  {name: 'moveRight', label: 'Move right', x: MOVE_STEP, y: 0},
];
const ACCESSIBILITY_ACTIONS = MOVE_ACTIONS.map(({name, label}) => ({name, label}));

interface Props extends OverlayGeometry {
  showsHandle: boolean;
  onDragChange: (isDragging: boolean) => void;
  onTap: () => void;
}

/** Positions the text block and moves it. It does not render again when the cue changes. */
export function SubtitleOverlay({showsHandle, onDragChange, onTap, ...geometry}: Props) {
  const {surfaceSize, horizontalBounds, verticalBounds} = geometry;
  const isLocked = useSessionState(state => state.preferences.positionLocked);
  const {center, panGesture, moveBy, handleBlockLayout} = useOverlayDrag(geometry, onDragChange);
  const tapGesture = Gesture.Tap().runOnJS(true).onStart(onTap);
  const availableWidth = horizontalBounds.end - horizontalBounds.start;
  const availableHeight = verticalBounds.end - verticalBounds.start;

  const areaStyle = useAnimatedStyle(() => ({
    top: verticalBounds.start,
    left: horizontalBounds.start,
    width: availableWidth,
    // With a fixed height, Yoga would measure a cue that is too tall as though it fit.
    minHeight: availableHeight,
    alignItems: getAnchor(center.get().x * surfaceSize.width, horizontalBounds).alignment,
    justifyContent: getAnchor(center.get().y * surfaceSize.height, verticalBounds).alignment,
  }));
  const anchorBoxStyle = useAnimatedStyle(() => ({
    minWidth: getAnchor(center.get().x * surfaceSize.width, horizontalBounds).minSize,
    minHeight: getAnchor(center.get().y * surfaceSize.height, verticalBounds).minSize,
  }));

  function handleAccessibilityAction({nativeEvent}: AccessibilityActionEvent): void {
    const action = MOVE_ACTIONS.find(({name}) => name === nativeEvent.actionName);
    if (action && !isLocked) moveBy(action.x, action.y);
  }

  return (
    <Animated.View pointerEvents="box-none" style={[styles.area, areaStyle]}>
      <Animated.View pointerEvents="box-none" style={[styles.anchorBox, anchorBoxStyle]}>
        <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)}>
          <View
            accessible
            collapsable={false}
            testID="subtitle-block"
            accessibilityActions={isLocked ? [] : ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={handleAccessibilityAction}
            onLayout={handleBlockLayout}
            style={styles.block}>
            <CueBlock
              availableHeight={availableHeight}
              availableWidth={availableWidth}
              showsOutline={showsHandle && !isLocked}
            />
          </View>
        </GestureDetector>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  area: {position: 'absolute'},
  anchorBox: {
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  // A child cannot be the touch target, since a new cue replaces it in the middle of a drag.
  block: {maxWidth: '100%', pointerEvents: 'box-only'},
});
