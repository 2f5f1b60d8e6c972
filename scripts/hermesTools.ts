import {join} from 'node:path';

const PLATFORM_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

/** `packageDirectory` is relative to node_modules, and holds a directory for each platform. */
export function getHermesToolPath(packageDirectory: string, toolName: string): string {
  const platformDirectory = PLATFORM_DIRECTORIES[process.platform];
  if (!platformDirectory) throw new Error(`No ${toolName} for platform ${process.platform}`);
  return join('node_modules', packageDirectory, platformDirectory, toolName);
}
