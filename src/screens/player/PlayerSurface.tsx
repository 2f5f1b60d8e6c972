import {useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {DimOverlay} from '../../components/DimOverlay';
import {commonStyles} from '../../styles/common';
import {spacing} from '../../styles/theme';
import type {SubtitleFile} from '../../types/records';
import {Controls} from './Controls';
import {LinesSheet} from './LinesSheet';
import {OptionsSheet} from './OptionsSheet';
import {useSessionState} from './SessionContext';
import {SubtitleOverlay} from './SubtitleOverlay';
import {useAutoHide} from './useAutoHide';
import {useNotice} from './useNotice';
import {useScreenReader} from './useScreenReader';
import {useSurfaceLayout} from './useSurfaceLayout';

interface Props {
  file: SubtitleFile;
  opensEncodingOptions?: boolean;
}

export function PlayerSurface({file, opensEncodingOptions}: Props) {
  const [openSheet, setOpenSheet] = useState<'lines' | 'options' | 'encoding' | null>(
    opensEncodingOptions ? 'encoding' : null,
  );
  const [isAdjusting, setIsAdjusting] = useState(false);
  const [isDragging, setIsDragging] = useState(false);
  const isScreenReaderOn = useScreenReader();
  const {size, horizontalBounds, verticalBounds, layout, handleLayout} =
    useSurfaceLayout(isAdjusting);
  const notice = useNotice(file);
  const dimLevel = useSessionState(state => state.preferences.dimLevel);
  const autoHide = useAutoHide(openSheet !== null || isAdjusting || isDragging || isScreenReaderOn);
  // An offer stays on screen without the controls: the viewer may be waiting for its moment.
  const hasControlsArea = !isDragging && (autoHide.isVisible || notice !== null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <View
      testID="player-surface"
      style={[commonStyles.fill, styles.surface]}
      onLayout={handleLayout}>
      <Pressable
        role="button"
        aria-label={autoHide.isVisible ? 'Hide controls' : 'Show controls'}
        aria-hidden={isScreenReaderOn}
        onPress={autoHide.toggle}
        style={StyleSheet.absoluteFill}
      />
      {hasControlsArea && (
        <View
          style={[
            styles.controlsArea,
            {
              top: layout.controls.start,
              height: layout.controls.end - layout.controls.start,
              left: horizontalBounds.start,
              width: horizontalBounds.end - horizontalBounds.start,
            },
          ]}>
          <Controls
            file={file}
            variant={layout.variant}
            isVisible={autoHide.isVisible}
            notice={notice}
            onGestureChange={setIsAdjusting}
            onOpenSheet={setOpenSheet}
          />
        </View>
      )}
      <SubtitleOverlay
        surfaceSize={size}
        horizontalBounds={horizontalBounds}
        verticalBounds={hasControlsArea ? layout.text : verticalBounds}
        dragBounds={verticalBounds}
        showsHandle={autoHide.isVisible}
        onDragChange={setIsDragging}
        onTap={autoHide.toggle}
      />
      <DimOverlay level={dimLevel} />
      {openSheet === 'lines' && <LinesSheet onClose={closeSheet} />}
      {(openSheet === 'options' || openSheet === 'encoding') && (
        <OptionsSheet
          file={file}
          initialPage={openSheet}
          hasAdjustments={layout.variant === 'compact'}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {overflow: 'hidden'},
  controlsArea: {position: 'absolute', paddingHorizontal: spacing.sm, pointerEvents: 'box-none'},
});
