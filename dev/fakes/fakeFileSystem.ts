import {fromBase64} from '@exodus/bytes/base64.js';
import type {FileSystem} from '../../src/types/services';

/** Base64 content by path. Null marks a directory. */
export type FileEntries = Map<string, string | null>;

export interface FakeFileSystem extends FileSystem {
  entries: FileEntries;
  switches: {
    /** A failed write leaves a partial file, as on a full disk. */
    failsWrites: boolean;
    freeSpaceBytes: number;
  };
}

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** In each case as strict as the stricter of Android and iOS. `onChange` follows every mutation. */
export function createFakeFileSystem(
  entries: FileEntries = new Map(),
  onChange?: () => Promise<void>,
): FakeFileSystem {
  const switches = {failsWrites: false, freeSpaceBytes: 2 ** 34};
  entries.set('/documents', null).set('/caches', null);

  function getContent(path: string): string {
    const content = entries.get(path);
    if (typeof content !== 'string') throw new Error(`ENOENT: no file at ${path}`);
    return content;
  }

  function assertDirectory(path: string): void {
    if (entries.get(path) !== null) throw new Error(`ENOENT: no directory at ${path}`);
  }

  function assertWritable(path: string): void {
    if (path.includes(':')) throw new Error(`Android parses ":" as a URI scheme in ${path}`);
    assertDirectory(getParentPath(path));
  }

  function assertVacant(path: string): void {
    assertWritable(path);
    if (entries.has(path)) throw new Error(`EEXIST: iOS does not replace ${path}`);
  }

  async function writeBase64(path: string, base64: string): Promise<void> {
    assertWritable(path);
    const partialLength = Math.floor(base64.length / 8) * 4;
    entries.set(path, switches.failsWrites ? base64.slice(0, partialLength) : base64);
    await onChange?.();
    if (switches.failsWrites) throw new Error(`ENOSPC: cannot write ${path}`);
  }

  return {
    entries,
    switches,
    documentsDirectory: '/documents',
    cachesDirectory: '/caches',
    exists: async path => entries.has(path) && !path.startsWith('content:'),
    getFileSize: async path => fromBase64(getContent(path)).length,
    getFreeSpace: async () => switches.freeSpaceBytes,
    readBase64: async path => getContent(path),
    writeBase64,
    async listDirectory(path) {
      assertDirectory(path);
      const childPaths = [...entries.keys()].filter(child => getParentPath(child) === path);
      return childPaths.map(child => child.slice(path.length + 1));
    },
    async makeDirectory(path) {
      for (let directory = path; directory !== ''; directory = getParentPath(directory)) {
        entries.set(directory, null);
      }
      await onChange?.();
    },
    async copyFile(source, destination) {
      assertVacant(destination);
      await writeBase64(destination, getContent(source));
    },
    async moveFile(source, destination) {
      assertVacant(destination);
      entries.set(destination, getContent(source)).delete(source);
      await onChange?.();
    },
    async remove(path) {
      if (!entries.delete(path)) throw new Error(`ENOENT: nothing to remove at ${path}`);
      for (const child of [...entries.keys()])
        if (child.startsWith(`${path}/`)) entries.delete(child);
      await onChange?.();
    },
  };
}
