import {screen} from '@testing-library/react-native';
import {launchApp, press, pressInSheet, renderApp} from '../support/renderApp';
import {seedLibrary, STORE_PATH} from '../support/seedLibrary';
import * as viewer from '../support/viewerSteps';

const FILES = [{name: 'Anchor.srt'}, {name: 'Buoy.srt'}];

test('a damaged store is restored from its backup, and the viewer is told', async () => {
  await renderApp({files: FILES, overwrites: {[STORE_PATH]: '{"sche'}});
  expect(screen.getByText('Library restored')).toBeOnTheScreen();

  await pressInSheet('OK');
  await press('Library', 'tab');

  expect(viewer.getLibraryTitles()).toEqual(['Recovered subtitle', 'Anchor']);
});

test('without a usable backup the library is rebuilt from its files, and the viewer is told', async () => {
  const app = await renderApp({
    files: FILES,
    overwrites: {[STORE_PATH]: '', '/documents/store/store.bak': '[]'},
  });

  expect(screen.getByText('Library rebuilt')).toBeOnTheScreen();
  expect(app.readStore().files).toHaveLength(2);
});

test('a store from a newer version asks for an update and is left as it is', async () => {
  const fileSystem = await seedLibrary({
    files: FILES,
    overwrites: {[STORE_PATH]: '{"schemaVersion": 2}'},
  });
  const expectedEntries = new Map(fileSystem.entries);

  await launchApp(fileSystem);

  expect(screen.getByText(/Update the app/)).toBeOnTheScreen();
  expect(fileSystem.entries).toEqual(expectedEntries);
});

test('a store that cannot be read opens on Retry', async () => {
  const fileSystem = await seedLibrary({files: FILES});
  jest.spyOn(fileSystem, 'readBase64').mockRejectedValueOnce(new Error('EIO'));
  await launchApp(fileSystem);

  await press('Retry');
  await press('Library', 'tab');

  expect(viewer.getLibraryTitles()).toEqual(['Buoy', 'Anchor']);
});

test('a render error shows a recovery screen that starts the app again', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const search = async () => ({results: [{remoteId: 'malformed'}], hasMore: false});
  await renderApp(undefined, {catalog: {search}});
  await viewer.search('Amelie');
  expect(screen.getByText(/Your library is safe/)).toBeOnTheScreen();

  await press('Start again');

  expect(screen.getByLabelText('Movie or series title')).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('mounting the app again, as Android does, shares the store that is already open', async () => {
  const app = await renderApp({files: FILES});
  const readBase64 = jest.spyOn(app.fileSystem, 'readBase64');

  await app.remount();
  await press('Library', 'tab');

  expect(viewer.getLibraryTitles()).toEqual(['Buoy', 'Anchor']);
  expect(readBase64).not.toHaveBeenCalled();
});
