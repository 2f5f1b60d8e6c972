import {readFileSync} from 'node:fs';
import {openTestStore} from '../../tests/support/openTestStore';
import {seedLibrary, STORE_PATH} from '../../tests/support/seedLibrary';
import {updateSettings} from './preferences';

const VERSION_1_TEXT = readFileSync('tests/fixtures/store-v1.json', 'latin1');
const TWO_FILES = [{name: 'Anchor.srt'}, {name: 'Buoy.srt'}];

test('a store of format version 1 opens whole', async () => {
  const {store} = await openTestStore(
    await seedLibrary({overwrites: {[STORE_PATH]: VERSION_1_TEXT}}),
  );

  expect(store.state.getState()).toMatchObject(
    JSON.parse(readFileSync('tests/fixtures/store-v1.json', 'utf8')),
  );
});

test('fields that a stored playback state lacks get their defaults', async () => {
  const data = {
    ...JSON.parse(VERSION_1_TEXT),
    playbackStates: [{fileId: 'a', fontSizePt: 30, updatedAt: 1}],
  };

  const {store} = await openTestStore(
    await seedLibrary({overwrites: {[STORE_PATH]: JSON.stringify(data)}}),
  );

  expect(store.state.getState().playbackStates).toMatchObject([
    {playbackRate: 1, dimLevel: 0, secondaryFileId: null},
  ]);
});

test.each([
  ['is empty', ''],
  ['is cut short', VERSION_1_TEXT.slice(0, 200)],
  ['is not UTF-8', '\xff\xfe'],
  ['has a value of the wrong type', VERSION_1_TEXT.replace('"cueCount": 48', '"cueCount": "48"')],
])('a store that %s is set aside unchanged', async (_description, text) => {
  const fileSystem = await seedLibrary({files: TWO_FILES, overwrites: {[STORE_PATH]: text}});

  const {recovery} = await openTestStore(fileSystem);

  expect(recovery).toBe('restored');
  expect(await fileSystem.readBase64(`${STORE_PATH}.damaged-1000`)).toBe(btoa(text));
});

test('a read error does not count as an empty library', async () => {
  const fileSystem = await seedLibrary({files: TWO_FILES});
  jest.spyOn(fileSystem, 'readBase64').mockRejectedValueOnce(new Error('EIO'));

  await expect(openTestStore(fileSystem)).rejects.toMatchObject({code: 'readFailed'});
});

test('the store and the subtitles are excluded from backups', async () => {
  const fileSystem = await seedLibrary();
  const makeDirectory = jest.spyOn(fileSystem, 'makeDirectory');

  await openTestStore(fileSystem);

  expect(makeDirectory.mock.calls).toEqual([
    ['/documents/store', {excludeFromBackup: true}],
    ['/documents/subtitles', {excludeFromBackup: true}],
  ]);
});

test('concurrent updates are all saved', async () => {
  const fileSystem = await seedLibrary();
  const {store} = await openTestStore(fileSystem);

  await Promise.all([
    updateSettings(store, {textColor: 'yellow'}),
    updateSettings(store, {keepAwake: false}),
  ]);

  const {store: restartedStore} = await openTestStore(fileSystem);
  expect(restartedStore.state.getState().settings).toMatchObject({
    textColor: 'yellow',
    keepAwake: false,
  });
});

test('saving continues after a failed final move', async () => {
  const fileSystem = await seedLibrary();
  const {store} = await openTestStore(fileSystem);
  jest.spyOn(fileSystem, 'moveFile').mockRejectedValueOnce(new Error('EIO'));
  await updateSettings(store, {textColor: 'yellow'});
  fileSystem.switches.failsWrites = true;

  await expect(updateSettings(store, {textColor: 'white'})).rejects.toMatchObject({
    code: 'writeFailed',
  });

  const {store: restartedStore} = await openTestStore(fileSystem);
  expect(restartedStore.state.getState().settings.textColor).toBe('yellow');
});
