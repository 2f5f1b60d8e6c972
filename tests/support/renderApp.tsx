import {notifyManager} from '@tanstack/react-query';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createFakeCatalog} from '../../dev/fakes/fakeCatalog';
import {createFakeDevice, createPickedFile} from '../../dev/fakes/fakeDevice';
import type {NamedBytes} from '../../dev/fakes/fakeDevice';
import type {FakeFileSystem} from '../../dev/fakes/fakeFileSystem';
import {App} from '../../src/App';
import {deserializeStore} from '../../src/store/serialization';
import type {AppServices} from '../../src/types/services';
import {seedLibrary, STORE_PATH} from './seedLibrary';
import type {Seed} from './seedLibrary';

/** Covers a sheet's closing animation and the delay before the action that follows it. */
const SHEET_TRANSITION_MS = 400;

type Name = string | RegExp;
type Role = Parameters<typeof screen.getAllByRole>[0];

/** Advances fake time, and lets every promise and render that is due by then finish. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // A render can start an effect that sets a timer of zero, which can start another render.
  for (let round = 0; round < 4; round += 1) await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Presses the topmost match, since a sheet is rendered after the screen beneath it. */
export async function press(name: Name, role: Role = 'button'): Promise<void> {
  fireEvent.press(screen.getAllByRole(role, {name}).at(-1));
  await advanceTime();
}

/** Presses a control that closes its sheet. */
export async function pressInSheet(name: Name, role: Role = 'button'): Promise<void> {
  await press(name, role);
  await advanceTime(SHEET_TRANSITION_MS);
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function performAccessibilityAction(element, actionName: string): Promise<void> {
  fireEvent(element, 'accessibilityAction', {nativeEvent: {actionName}});
  await advanceTime();
}

function createServices(fileSystem: FakeFileSystem) {
  let sleptMs = 0;
  return {
    ...createFakeDevice(fileSystem),
    catalog: createFakeCatalog(),
    deviceLocale: 'en-US',
    filePicker: {pickFiles: jest.fn()},
    shareSheet: {shareFile: jest.fn(async (path: string) => void path)},
    clock: {
      getWallMs: () => Date.now(),
      getMonotonicMs: () => Date.now() - sleptMs,
      /** Wall time passes, while the monotonic clock and the timers stand still. */
      sleep(durationMs: number) {
        sleptMs += durationMs;
        jest.setSystemTime(Date.now() + durationMs);
      },
    },
  };
}

export async function launchApp(fileSystem: FakeFileSystem, overrides?: Partial<AppServices>) {
  const services = createServices(fileSystem);
  const element = <App services={{...services, ...overrides}} />;
  render(element);
  await advanceTime();

  return {
    ...services,
    /** The data that a restart would load. */
    readStore: () => deserializeStore(fileSystem.entries.get(STORE_PATH)),
    listSubtitleFiles: () =>
      [...fileSystem.entries.keys()].filter(path => /^\/documents\/.*\.srt$/.test(path)),
    /** Runs a device event, such as a change of network. */
    async runEvent(emit: () => void) {
      act(emit);
      await advanceTime();
    },
    async importFiles(...files: NamedBytes[]) {
      services.filePicker.pickFiles.mockResolvedValueOnce(
        files.map(file => createPickedFile(fileSystem, file)),
      );
      await press('Library', 'tab');
      await press('Import');
    },
    async remount() {
      screen.unmount();
      render(element);
      await advanceTime();
    },
    /** Kills the process: nothing that runs during unmounting reaches the disk. */
    async restart() {
      const entries = new Map(fileSystem.entries);
      screen.unmount();
      await advanceTime();
      fileSystem.entries.clear();
      entries.forEach((content, path) => fileSystem.entries.set(path, content));
      return launchApp(fileSystem, overrides);
    },
  };
}

export async function renderApp(seed?: Seed, overrides?: Partial<AppServices>) {
  return launchApp(await seedLibrary(seed), overrides);
}

export type TestApp = Awaited<ReturnType<typeof renderApp>>;

// Fake timers delay a nested timer of zero by 1 ms, which would disturb tests of exact timing.
notifyManager.setScheduler(callback => void Promise.resolve().then(callback));

beforeEach(() => jest.useFakeTimers({now: Date.UTC(2030, 4, 1, 20)}));
