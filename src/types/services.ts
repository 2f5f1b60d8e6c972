import type {SubtitleCatalog} from './catalog';

export type Unsubscribe = () => void;

/** Paths are absolute, without a URI scheme and without percent-encoding. */
export interface FileSystem {
  readonly documentsDirectory: string;
  readonly cachesDirectory: string;
  exists(path: string): Promise<boolean>;
  getFileSize(path: string): Promise<number>;
  /** In bytes. Advisory: a write can fail regardless. */
  getFreeSpace(): Promise<number>;
  /** Resolves to entry names. Rejects if the directory is missing. */
  listDirectory(path: string): Promise<string[]>;
  /** Creates missing parents. Succeeds if the directory exists. */
  makeDirectory(path: string, options?: {excludeFromBackup: boolean}): Promise<void>;
  readBase64(path: string): Promise<string>;
  /** Not atomic: a failure can leave a partial file. */
  writeBase64(path: string, base64: string): Promise<void>;
  /** `source` can be a `content:` URI. Rejects on iOS if `destination` exists. */
  copyFile(source: string, destination: string): Promise<void>;
  /** Rejects on iOS if `destination` exists. */
  moveFile(source: string, destination: string): Promise<void>;
  /** Removes a file, or a directory with its contents. Rejects if `path` is missing. */
  remove(path: string): Promise<void>;
}

export interface ExternalFile {
  name: string | null;
  sizeBytes: number | null;
  /** The path of a temporary copy that the app must remove, or another app's `content:` URI. */
  location: string;
  isTemporaryCopy: boolean;
}

export interface FilePicker {
  /** Resolves to an empty array when the viewer cancels or the picker is already open. */
  pickFiles(): Promise<ExternalFile[]>;
}

export interface ShareSheet {
  /** `path` must be inside the caches directory. Resolves on cancel; may never settle on iOS. */
  shareFile(path: string): Promise<void>;
}

/**
 * Native code queues each file that another app delivers as `<caches>/incoming/<uuid>/<name>`.
 * The directory is named `<uuid>.partial` until it is complete, and is empty if the copy failed.
 */
export interface IncomingFiles {
  /** `listener` is called after a delivery has been queued. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface NetworkMonitor {
  /** `listener` receives the current state and each change. Unknown counts as online. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}

/** Not reference-counted. */
export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

export interface Clock {
  /** Never moves backward, and stops while the device sleeps. */
  getMonotonicMs(): number;
  /** Milliseconds since the Unix epoch. */
  getWallMs(): number;
}

export interface ScreenReader {
  /** `listener` receives the current state and each change. */
  subscribe(listener: (isEnabled: boolean) => void): Unsubscribe;
  announce(message: string): void;
}

export interface AppServices {
  /** Null in a build without catalog settings. */
  catalog: SubtitleCatalog | null;
  fileSystem: FileSystem;
  filePicker: FilePicker;
  shareSheet: ShareSheet;
  incomingFiles: IncomingFiles;
  networkMonitor: NetworkMonitor;
  appLifecycle: AppLifecycle;
  keepAwake: KeepAwake;
  clock: Clock;
  screenReader: ScreenReader;
  /** The device's preferred locale, such as `fr-CA` or `pt_BR`. */
  deviceLocale: string;
}
