import {createFakeCatalog} from '../../dev/fakes/fakeCatalog';
import {createFakeDevice, createPickedFile} from '../../dev/fakes/fakeDevice';
import type {FakeFileSystem} from '../../dev/fakes/fakeFileSystem';
import {createFileRecord, createNamedFile} from '../../tests/support/factories';
import {openTestStore} from '../../tests/support/openTestStore';
import {seedLibrary} from '../../tests/support/seedLibrary';
import type {Seed} from '../../tests/support/seedLibrary';
import type {AppStore} from './appStore';
import {completeDeletion, deleteFile} from './deletion';
import {createDownloads} from './downloads';
import {renameFile} from './editFile';
import {importFiles} from './importFiles';
import {drainIncomingQueue} from './incomingQueue';
import {savePlaybackState} from './playbackStates';
import {findPlaybackState} from './selectors';
import {readDocument} from './subtitleContent';

type Action = (store: AppStore, fileSystem: FakeFileSystem) => Promise<unknown>;

const TWO_FILES = {files: [{name: 'Anchor.srt', playback: {positionMs: 1000}}, {name: 'Buoy.srt'}]};
const NEW_FILE = createNamedFile('Cove.srt');

const importFile: Action = (store, fileSystem) =>
  importFiles(store, [createPickedFile(fileSystem, NEW_FILE)]);

const SCENARIOS: [string, Seed, Action][] = [
  ['a save', TWO_FILES, store => savePlaybackState(store, 'file-0', {positionMs: 5000})],
  ['an import', TWO_FILES, importFile],
  ['the first import', {}, importFile],
  [
    'a download',
    TWO_FILES,
    store => createDownloads(store, createFakeCatalog()).start('1001', createFileRecord()),
  ],
  [
    'a rename',
    TWO_FILES,
    store => renameFile(store, 'file-0', {title: 'Dock', languageCode: 'fr'}),
  ],
  [
    'a deletion',
    TWO_FILES,
    store => deleteFile(store, 'file-0').then(() => completeDeletion(store, 'file-0')),
  ],
];

/**
 * `error` fails one operation. `crash` fails it and every later one, as killing the process does.
 */
type FaultKind = 'error' | 'crash';

function injectFault(fileSystem: FakeFileSystem, kind: FaultKind) {
  const fault = {operationIndex: Infinity, operationCount: 0};
  const wrapOperation =
    (name: string, operation) =>
    async (...args) => {
      const index = fault.operationCount++;
      if (index < fault.operationIndex || (index > fault.operationIndex && kind === 'error'))
        return operation(...args);
      // The write that fails first leaves half of its content.
      if (name === 'writeBase64' && index === fault.operationIndex)
        await operation(args[0], args[1].slice(0, 40));
      throw new Error(`Injected fault in ${name}`);
    };
  const entries = Object.entries(fileSystem).map(([name, value]) => [
    name,
    typeof value === 'function' ? wrapOperation(name, value) : value,
  ]);
  return {faultyFileSystem: Object.fromEntries(entries), fault};
}

/** Rejects if any listed file cannot be read. */
async function describeLibrary(store: AppStore): Promise<string[]> {
  const data = store.state.getState();
  return Promise.all(
    data.files.map(async file => {
      const {cues} = await readDocument(store.fileSystem, file);
      return `${file.title} ${cues.length} ${findPlaybackState(data, file.id)?.positionMs}`;
    }),
  );
}

async function runWithFault(seed: Seed, action: Action, kind: FaultKind, operationIndex: number) {
  const fileSystem = await seedLibrary(seed);
  const {faultyFileSystem, fault} = injectFault(fileSystem, kind);
  const {store} = await openTestStore(faultyFileSystem);
  const libraryBefore = await describeLibrary(store);

  Object.assign(fault, {operationIndex, operationCount: 0});
  await Promise.allSettled([action(store, fileSystem)]);

  const {store: restartedStore, recovery} = await openTestStore(fileSystem);
  return {
    store,
    restartedStore,
    recovery,
    fileSystem,
    libraryBefore,
    operationCount: fault.operationCount,
  };
}

/** Yields the outcome of failing each file operation of `action` in turn. */
async function* failEachOperation(seed: Seed, action: Action, kind: FaultKind) {
  const {libraryBefore, restartedStore, operationCount} = await runWithFault(
    seed,
    action,
    kind,
    Infinity,
  );
  const libraryAfter = await describeLibrary(restartedStore);
  expect(libraryAfter).not.toEqual(libraryBefore);
  for (let index = 0; index < operationCount; index += 1) {
    yield {...(await runWithFault(seed, action, kind, index)), libraryAfter};
  }
}

describe.each(SCENARIOS)('%s', (_description, seed, action) => {
  test.each(['error', 'crash'] as const)(
    'leaves the earlier or the later library after any %s',
    async kind => {
      for await (const {restartedStore, recovery, libraryBefore, libraryAfter} of failEachOperation(
        seed,
        action,
        kind,
      )) {
        expect([libraryBefore, libraryAfter]).toContainEqual(await describeLibrary(restartedStore));
        expect(recovery).toBeNull();
      }
    },
  );

  test('shows the viewer, after any error, the library that a restart loads', async () => {
    for await (const {store, restartedStore} of failEachOperation(seed, action, 'error')) {
      expect(store.state.getState().files).toEqual(restartedStore.state.getState().files);
    }
  });

  test('leaves no file without a record after any error', async () => {
    for await (const {restartedStore, fileSystem} of failEachOperation(seed, action, 'error')) {
      expect(await fileSystem.listDirectory('/documents/subtitles')).toHaveLength(
        restartedStore.state.getState().files.length,
      );
    }
  });
});

test('an incoming file is never imported twice, wherever the process is killed', async () => {
  const drainQueue = (store: AppStore) =>
    drainIncomingQueue(store, async sources => void (await importFiles(store, sources)));
  const receiveFile: Action = (store, fileSystem) => {
    createFakeDevice(fileSystem).incomingFiles.deliverFiles([NEW_FILE]);
    return drainQueue(store);
  };

  for await (const {restartedStore, libraryAfter} of failEachOperation(
    TWO_FILES,
    receiveFile,
    'crash',
  )) {
    await drainQueue(restartedStore);
    expect(await describeLibrary(restartedStore)).toEqual(libraryAfter);
  }
});
