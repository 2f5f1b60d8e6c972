import * as nativeFs from '@dr.pogodin/react-native-fs';
import {fileSystem} from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => {
  const names = [
    'exists',
    'stat',
    'getFSInfo',
    'readdir',
    'mkdir',
    'readFile',
    'writeFile',
    'copyFile',
    'moveFile',
    'unlink',
  ];
  return {
    DocumentDirectoryPath: '/files',
    CachesDirectoryPath: '/cache',
    ...Object.fromEntries(names.map(name => [name, jest.fn()])),
  };
});

const CALLS = [
  ['exists', ['/a'], 'exists', ['/a']],
  ['listDirectory', ['/a'], 'readdir', ['/a']],
  ['makeDirectory', ['/a'], 'mkdir', ['/a', {}]],
  [
    'makeDirectory',
    ['/a', {excludeFromBackup: true}],
    'mkdir',
    ['/a', {NSURLIsExcludedFromBackupKey: true}],
  ],
  ['readBase64', ['/a'], 'readFile', ['/a', 'base64']],
  ['writeBase64', ['/a', 'QQ=='], 'writeFile', ['/a', 'QQ==', 'base64']],
  ['copyFile', ['/a', '/b'], 'copyFile', ['/a', '/b']],
  ['moveFile', ['/a', '/b'], 'moveFile', ['/a', '/b']],
  ['remove', ['/a'], 'unlink', ['/a']],
];

test("uses the platform's directories", () => {
  expect(fileSystem).toMatchObject({documentsDirectory: '/files', cachesDirectory: '/cache'});
});

describe.each(CALLS)('%s with %j', (method, args, nativeMethod, expectedArgs) => {
  test(`calls ${nativeMethod}`, async () => {
    await fileSystem[method](...args);

    expect(nativeFs[nativeMethod]).toHaveBeenLastCalledWith(...expectedArgs);
  });

  test('passes a failure on', async () => {
    nativeFs[nativeMethod].mockRejectedValueOnce(new Error('ENOENT'));

    await expect(fileSystem[method](...args)).rejects.toThrow('ENOENT');
  });
});

test('getFileSize returns the size from stat', async () => {
  nativeFs.stat.mockResolvedValueOnce({size: 42});

  expect(await fileSystem.getFileSize('/a')).toBe(42);
});

test('getFreeSpace returns the internal free space', async () => {
  nativeFs.getFSInfo.mockResolvedValueOnce({freeSpace: 7, freeSpaceEx: 900});

  expect(await fileSystem.getFreeSpace()).toBe(7);
});
