import {createFakeCatalog} from '../../dev/fakes/fakeCatalog';
import {createFileRecord, createSrtText} from '../../tests/support/factories';
import {openTestStore} from '../../tests/support/openTestStore';
import {seedLibrary} from '../../tests/support/seedLibrary';
import {MAX_FILE_SIZE_BYTES} from '../types/limits';
import {completeDeletion, deleteFile, undoDeletion} from './deletion';
import {createDownloads} from './downloads';
import {renameFile, setFileEncoding} from './editFile';
import {importFiles} from './importFiles';
import {drainIncomingQueue} from './incomingQueue';
import {savePlaybackState} from './playbackStates';

async function openLibrary() {
  const fileSystem = await seedLibrary({
    files: [{name: 'Anchor.srt', remoteId: '1001', playback: {positionMs: 1000}}],
  });
  const {store} = await openTestStore(fileSystem);
  return {store, fileSystem, initialData: store.state.getState()};
}

test.each([
  ['renameFile', store => renameFile(store, 'missing', {title: 'Buoy', languageCode: 'en'})],
  ['savePlaybackState', store => savePlaybackState(store, 'missing', {positionMs: 1})],
  ['deleteFile', store => deleteFile(store, 'missing')],
  ['undoDeletion', store => undoDeletion(store, 'missing')],
  ['completeDeletion', store => completeDeletion(store, 'file-0')],
])('%s changes nothing without its record', async (_name, runAction) => {
  const {store, initialData} = await openLibrary();

  await runAction(store);

  expect(store.state.getState()).toBe(initialData);
});

test('undoDeletion restores the record and its playback state', async () => {
  const {store, initialData} = await openLibrary();
  await deleteFile(store, 'file-0');

  await undoDeletion(store, 'file-0');

  expect(store.state.getState()).toEqual(initialData);
});

test('downloading a file whose deletion is pending restores it without a transfer', async () => {
  const {store, initialData} = await openLibrary();
  await deleteFile(store, 'file-0');

  await createDownloads(store, createFakeCatalog({fault: 'unreachable'})).start(
    '1001',
    createFileRecord(),
  );

  expect(store.state.getState()).toEqual(initialData);
});

test('setFileEncoding refuses an encoding in which the file has no cue', async () => {
  const {store, initialData} = await openLibrary();

  await expect(setFileEncoding(store, initialData.files[0], 'utf-16-le')).rejects.toMatchObject({
    code: 'invalidSrt',
  });
});

describe('importing a content URI of unknown size', () => {
  async function importContent(text: string) {
    const {store, fileSystem} = await openLibrary();
    const location = 'content://provider/document/7';
    fileSystem.entries.set(location, btoa(text));
    const [outcome] = await importFiles(store, [
      {name: null, sizeBytes: null, location, isTemporaryCopy: false},
    ]);
    return {outcome, fileSystem, location};
  }

  test('reads a copy, removes it, and leaves the original', async () => {
    const {outcome, fileSystem, location} = await importContent(createSrtText());

    expect(outcome.status).toBe('added');
    expect(await fileSystem.listDirectory('/caches/import')).toEqual([]);
    expect(fileSystem.entries.has(location)).toBe(true);
  });

  test('applies the size limit', async () => {
    const {outcome} = await importContent('x'.repeat(MAX_FILE_SIZE_BYTES + 1));

    expect(outcome).toMatchObject({error: {code: 'fileTooLarge'}});
  });
});

describe('the incoming queue', () => {
  async function drainDirectory(name: string) {
    const {store, fileSystem} = await openLibrary();
    await fileSystem.makeDirectory(`/caches/incoming/${name}`);
    const outcomes = [];
    await drainIncomingQueue(
      store,
      async sources => void outcomes.push(...(await importFiles(store, sources))),
    );
    return {outcomes, remainingNames: await fileSystem.listDirectory('/caches/incoming')};
  }

  test('reports an empty entry as unreadable, and removes it', async () => {
    expect(await drainDirectory('a1')).toMatchObject({
      outcomes: [{error: {code: 'readFailed'}}],
      remainingNames: [],
    });
  });

  test('leaves an entry that is still being written', async () => {
    expect(await drainDirectory('a1.partial')).toEqual({
      outcomes: [],
      remainingNames: ['a1.partial'],
    });
  });
});
