import * as nativeFs from '@dr.pogodin/react-native-fs';
import type {FileSystem} from '../../types/services';

export const fileSystem: FileSystem = {
  documentsDirectory: nativeFs.DocumentDirectoryPath,
  cachesDirectory: nativeFs.CachesDirectoryPath,
  exists: path => nativeFs.exists(path),
  getFileSize: async path => (await nativeFs.stat(path)).size,
  getFreeSpace: async () => (await nativeFs.getFSInfo()).freeSpace,
  listDirectory: path => nativeFs.readdir(path),
  makeDirectory: (path, options) =>
    nativeFs.mkdir(path, options ? {NSURLIsExcludedFromBackupKey: options.excludeFromBackup} : {}),
  readBase64: path => nativeFs.readFile(path, 'base64'),
  writeBase64: (path, base64) => nativeFs.writeFile(path, base64, 'base64'),
  copyFile: (source, destination) => nativeFs.copyFile(source, destination),
  moveFile: (source, destination) => nativeFs.moveFile(source, destination),
  remove: path => nativeFs.unlink(path),
};
