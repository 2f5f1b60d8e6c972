import {useRef, useState, useSyncExternalStore} from 'react';
import type {CSSProperties} from 'react';
import {colors, fonts, spacing, textColors} from '../../src/styles/theme';
import {DevelopmentPanel} from './DevelopmentPanel';
import type {WindowMode} from './DevelopmentPanel';

const PHONE_SIZE = {short: 390, long: 844};
const SPLIT_SCREEN_HEIGHT = 240;
const VERTICAL_MARGIN = 56;
const PANEL_WIDTH = 400;

function subscribeToResize(onResize: () => void): () => void {
  addEventListener('resize', onResize);
  return () => removeEventListener('resize', onResize);
}

/** The app runs in an iframe, so that it has a phone-sized window of its own. */
export function PhoneFrame() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [mode, setMode] = useState<WindowMode>({
    isLandscape: false,
    isSplit: false,
    isInBackground: false,
  });
  const maxWidth = useSyncExternalStore(subscribeToResize, () => innerWidth - PANEL_WIDTH);
  const maxHeight = useSyncExternalStore(subscribeToResize, () => innerHeight - VERTICAL_MARGIN);
  const width = Math.min(mode.isLandscape ? PHONE_SIZE.long : PHONE_SIZE.short, maxWidth);
  const height = Math.min(mode.isLandscape ? PHONE_SIZE.short : PHONE_SIZE.long, maxHeight);
  const splitSize = mode.isLandscape
    ? {width: width / 2, height}
    : {width, height: SPLIT_SCREEN_HEIGHT};

  return (
    <div style={styles.page}>
      <div
        style={{
          ...styles.phone,
          width,
          height,
          flexDirection: mode.isLandscape ? 'row' : 'column',
        }}>
        {mode.isSplit && <div style={styles.otherApp}>The film, in another app</div>}
        <iframe
          ref={frameRef}
          title="Cuelight"
          src={location.href}
          style={{border: 0, ...(mode.isSplit ? splitSize : {width, height})}}
        />
        {mode.isInBackground && (
          <div style={{...styles.otherApp, ...styles.cover}}>Cuelight is in the background</div>
        )}
      </div>
      <DevelopmentPanel
        mode={mode}
        onModeChange={setMode}
        getServices={() => frameRef.current?.contentWindow?.previewServices}
      />
    </div>
  );
}

const styles = {
  page: {
    flex: 1,
    display: 'flex',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    background: colors.toast,
    color: textColors.primary,
    font: `14px ${fonts.regular}`,
  },
  phone: {
    position: 'relative',
    display: 'flex',
    border: '10px solid #0A0A0D',
    borderRadius: 40,
    boxShadow: `0 0 0 1px ${colors.selected}, 0 24px 64px rgba(0, 0, 0, 0.5)`,
    overflow: 'hidden',
  },
  otherApp: {flex: 1, display: 'grid', placeItems: 'center', background: '#284B6E'},
  cover: {position: 'absolute', inset: 0},
} satisfies Record<string, CSSProperties>;
