import {toBase64} from '@exodus/bytes/base64.js';
import type {ExternalFile, LifecycleState, Unsubscribe} from '../../src/types/services';
import {createId} from '../../src/utils/createId';
import type {FakeFileSystem} from './fakeFileSystem';

export interface NamedBytes {
  name: string;
  bytes: Uint8Array;
}

/** With a `currentValue`, each new listener receives the latest value at once. */
function createEmitter<Value>(currentValue?: Value) {
  const listeners = new Set<(value: Value) => void>();
  let latestValue = currentValue;
  return {
    subscribe(listener: (value: Value) => void): Unsubscribe {
      listeners.add(listener);
      if (currentValue !== undefined) listener(latestValue as Value);
      return () => listeners.delete(listener);
    },
    emit(value: Value): void {
      latestValue = value;
      for (const listener of [...listeners]) listener(value);
    },
  };
}

/** Writes a temporary copy, as the picker does on iOS. */
export function createPickedFile(
  fileSystem: FakeFileSystem,
  {name, bytes}: NamedBytes,
): ExternalFile {
  const location = `${fileSystem.cachesDirectory}/picked-${createId(Date.now())}`;
  fileSystem.entries.set(location, toBase64(bytes));
  return {name, sizeBytes: bytes.length, location, isTemporaryCopy: true};
}

/** The device services that are only events and flags. `emit` plays the operating system's part. */
export function createFakeDevice(fileSystem: FakeFileSystem) {
  const incomingEmitter = createEmitter<undefined>();
  const announcements: string[] = [];
  const keepAwake = {
    isActive: false,
    activate: () => void (keepAwake.isActive = true),
    deactivate: () => void (keepAwake.isActive = false),
  };

  /** Queues `files` as the native code does when another app shares them. */
  function deliverFiles(files: NamedBytes[]): void {
    const queueDirectory = `${fileSystem.cachesDirectory}/incoming`;
    fileSystem.entries.set(queueDirectory, null);
    for (const {name, bytes} of files) {
      const directory = `${queueDirectory}/${createId(Date.now())}`;
      // The development panel's arrays belong to another window, and fail `instanceof` here.
      const base64 = toBase64(new Uint8Array(bytes));
      fileSystem.entries.set(directory, null).set(`${directory}/${name}`, base64);
    }
    incomingEmitter.emit(undefined);
  }

  return {
    fileSystem,
    keepAwake,
    incomingFiles: {subscribe: incomingEmitter.subscribe, deliverFiles},
    networkMonitor: createEmitter(true),
    appLifecycle: createEmitter<LifecycleState>(),
    screenReader: {
      ...createEmitter(false),
      announcements,
      announce: (message: string) => void announcements.push(message),
    },
  };
}
