import {del} from 'idb-keyval';
import type {CSSProperties, PropsWithChildren} from 'react';
import {colors, fonts, radii, spacing, textColors} from '../../src/styles/theme';
import {CATALOG_FAULTS} from '../fakes/fakeCatalog';
import type {CatalogSwitches} from '../fakes/fakeCatalog';
import {chooseFiles} from './browserFiles';
import {DEFAULT_DELAY_MS} from './previewServices';
import type {PreviewServices} from './previewServices';
import {STORAGE_KEY} from './storageKey';

const FAULT_LABELS: Record<CatalogSwitches['fault'], string> = {
  none: 'None',
  timeout: 'Timeout',
  rateLimited: 'Rate limit',
  quotaExhausted: 'Download quota',
  unreachable: 'Unreachable',
  keyRejected: 'Rejected key',
  serverError: 'Server error',
  invalidResponse: 'Unreadable response',
};

export interface WindowMode {
  isLandscape: boolean;
  isSplit: boolean;
  isInBackground: boolean;
}

function Field({label, children}: PropsWithChildren<{label: string}>) {
  return (
    <label style={styles.field}>
      {label}
      {children}
    </label>
  );
}

function Toggle({label, onChange}: {label: string; onChange: (isOn: boolean) => void}) {
  return (
    <Field label={label}>
      <input
        type="checkbox"
        style={styles.checkbox}
        onChange={event => onChange(event.target.checked)}
      />
    </Field>
  );
}

async function eraseData(): Promise<void> {
  await del(STORAGE_KEY);
  location.reload();
}

interface Props {
  mode: WindowMode;
  onModeChange: (mode: WindowMode) => void;
  getServices: () => PreviewServices | undefined;
}

export function DevelopmentPanel({mode, onModeChange, getServices}: Props) {
  function setCatalogSwitches(changes: Partial<CatalogSwitches>): void {
    Object.assign(getServices()?.catalog.switches ?? {}, changes);
  }

  function setWriteFailure(failsWrites: boolean): void {
    Object.assign(getServices()?.fileSystem.switches ?? {}, {failsWrites});
  }

  function setBackground(isInBackground: boolean): void {
    onModeChange({...mode, isInBackground});
    getServices()?.appLifecycle.emit(isInBackground ? 'background' : 'active');
  }

  async function shareIntoApp(): Promise<void> {
    const files = await chooseFiles();
    getServices()?.incomingFiles.deliverFiles(files);
  }

  return (
    <aside aria-label="Development panel" style={styles.panel}>
      <h2 style={styles.heading}>Device</h2>
      <Toggle label="Rotate" onChange={isLandscape => onModeChange({...mode, isLandscape})} />
      <Toggle label="Split screen" onChange={isSplit => onModeChange({...mode, isSplit})} />
      <Toggle
        label="Offline"
        onChange={isOffline => getServices()?.networkMonitor.emit(!isOffline)}
      />
      <Toggle label="Background" onChange={setBackground} />
      <Toggle label="Screen reader" onChange={isOn => getServices()?.screenReader.emit(isOn)} />
      <Toggle label="Failed writes" onChange={setWriteFailure} />
      <button style={styles.control} onClick={shareIntoApp}>
        Incoming share…
      </button>

      <h2 style={styles.heading}>Fake catalog</h2>
      <Field label="Fault">
        <select
          style={styles.control}
          onChange={event =>
            setCatalogSwitches({fault: CATALOG_FAULTS[event.target.selectedIndex]})
          }>
          {CATALOG_FAULTS.map(fault => (
            <option key={fault}>{FAULT_LABELS[fault]}</option>
          ))}
        </select>
      </Field>
      <Field label="Slow mode: delay in ms">
        <input
          type="number"
          min={0}
          step={100}
          defaultValue={DEFAULT_DELAY_MS}
          style={{...styles.control, width: 64}}
          onChange={event => setCatalogSwitches({delayMs: Number(event.target.value)})}
        />
      </Field>
      <p style={styles.hint}>Try Amelie, Dark S01E03, Spirited Away, Wadjda or Stalker.</p>
      <button style={styles.control} onClick={eraseData}>
        Erase the preview’s data
      </button>
    </aside>
  );
}

const styles = {
  panel: {
    display: 'grid',
    gap: 10,
    width: 260,
    padding: spacing.xl,
    borderRadius: radii.card,
    background: colors.sheet,
  },
  heading: {margin: 0, font: `16px ${fonts.semiBold}`, color: textColors.link},
  field: {display: 'flex', alignItems: 'center', justifyContent: 'space-between', minHeight: 24},
  checkbox: {width: 18, height: 18, accentColor: colors.accent},
  control: {
    padding: '8px 12px',
    border: 0,
    borderRadius: 10,
    background: colors.toast,
    color: 'inherit',
    font: 'inherit',
  },
  hint: {margin: 0, fontSize: 12, color: textColors.secondary},
} satisfies Record<string, CSSProperties>;
