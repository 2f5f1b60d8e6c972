import {screen} from '@testing-library/react-native';
import iconv from 'iconv-lite';
import {createFakeDevice} from '../../dev/fakes/fakeDevice';
import {createDialogueSrt} from '../../dev/fixtures/createDialogueSrt';
import {MAX_FILE_SIZE_BYTES} from '../../src/types/limits';
import {createNamedFile, createSrtText} from '../support/factories';
import {launchApp, press, pressInSheet, renderApp} from '../support/renderApp';
import {seedLibrary} from '../support/seedLibrary';
import * as viewer from '../support/viewerSteps';

const CYRILLIC_FILE = createNamedFile(
  'Harbor.srt',
  new Uint8Array(iconv.encode(createDialogueSrt('ru'), 'windows-1251')),
);

describe('the picker', () => {
  test('takes the title, episode and language from the file name', async () => {
    const app = await renderApp();

    await app.importFiles(createNamedFile('Dark.S01E03.720p.de.srt'));

    expect(screen.getByRole('button', {name: /^Dark S01E03, German · Imported/})).toBeOnTheScreen();
  });

  test('gives duplicates a suffix', async () => {
    const app = await renderApp();

    await app.importFiles(...Array(3).fill(createNamedFile('Harbor.srt')));

    expect(viewer.getLibraryTitles()).toEqual(['Harbor (3)', 'Harbor (2)', 'Harbor']);
  });

  test('fails a bad file alone, with its reason, in one summary', async () => {
    const app = await renderApp();

    await app.importFiles(
      createNamedFile('Anchor.srt'),
      createNamedFile('notes.txt', 'Milk'),
      createNamedFile('Buoy.srt'),
    );

    expect(screen.getByText('Added 2 of 3 files')).toBeOnTheScreen();
    expect(screen.getByText("notes.txt: This file isn't a valid SRT")).toBeOnTheScreen();
    expect(viewer.getLibraryTitles()).toEqual(['Buoy', 'Anchor']);
  });

  test('shows progress while a file is read', async () => {
    const app = await renderApp();
    jest.spyOn(app.fileSystem, 'readBase64').mockReturnValue(new Promise(() => undefined));

    await app.importFiles(createNamedFile('Anchor.srt'), createNamedFile('Buoy.srt'));

    expect(screen.getByText('Importing 1 of 2…')).toBeOnTheScreen();
  });

  test('states how many blocks were skipped', async () => {
    const app = await renderApp();

    await app.importFiles(
      createNamedFile(
        'Harbor.srt',
        `${createSrtText()}\n4\n00:00:12,000 --> 00:00:11,000\nBackward\n`,
      ),
    );

    expect(screen.getByText('1 damaged block skipped')).toBeOnTheScreen();
  });

  test('refuses a file above 5 MB without reading it', async () => {
    const app = await renderApp();
    const readBase64 = jest.spyOn(app.fileSystem, 'readBase64');

    await app.importFiles(createNamedFile('film.mkv', new Uint8Array(MAX_FILE_SIZE_BYTES + 1)));

    expect(screen.getByText('This file is larger than 5 MB')).toBeOnTheScreen();
    expect(readBase64).not.toHaveBeenCalled();
  });

  test('shows nothing when it is canceled', async () => {
    const app = await renderApp();

    await app.importFiles();

    expect(screen.queryByText(/Added|Importing/)).toBeNull();
  });
});

describe('a file that is not Unicode', () => {
  test('reads correctly with no action from the viewer', async () => {
    const app = await renderApp();
    await app.importFiles(CYRILLIC_FILE);

    await viewer.openFile('Harbor');

    expect(screen.getByText('“Ты видел, который час?”')).toBeOnTheScreen();
  });

  test('has a toast that leads to a preview in each encoding', async () => {
    const app = await renderApp();
    await app.importFiles(CYRILLIC_FILE);

    await press('Text encoding');

    expect(
      screen.getByRole('radio', {name: /^Встретимся.*Cyrillic · Windows-1251$/}),
    ).toBeChecked();
    expect(screen.getByRole('radio', {name: /^Âñòðåòèìñÿ.*Western European/})).not.toBeChecked();
  });

  test('is read in the encoding that the viewer chooses', async () => {
    const app = await renderApp();
    await app.importFiles(CYRILLIC_FILE);
    await press('Text encoding');

    await press(/Western European/, 'radio');
    await pressInSheet('Close');

    expect(screen.getByText('“Òû âèäåë, êîòîðûé ÷àñ?”')).toBeOnTheScreen();
    expect(app.readStore().files[0].encoding).toBe('windows-1252');
  });
});

describe('an incoming share', () => {
  test('is imported on a cold start', async () => {
    const fileSystem = await seedLibrary();
    createFakeDevice(fileSystem).incomingFiles.deliverFiles([createNamedFile('Harbor.srt')]);

    const app = await launchApp(fileSystem);

    expect(screen.getByText('Added to library')).toBeOnTheScreen();
    expect(app.readStore().files).toMatchObject([{title: 'Harbor'}]);
  });

  test('is imported once on a warm start, although two events announce it', async () => {
    const app = await viewer.renderLibrary();

    await app.runEvent(() => {
      app.incomingFiles.deliverFiles([createNamedFile('Harbor.srt')]);
      app.appLifecycle.emit('active');
    });

    expect(viewer.getLibraryTitles()).toEqual(['Harbor']);
  });

  test('of a link is rejected as text', async () => {
    const app = await renderApp();

    await app.runEvent(() =>
      app.incomingFiles.deliverFiles([
        createNamedFile('Shared text.srt', 'https://example.test/a.srt'),
      ]),
    );

    expect(screen.getByText("This file isn't a valid SRT")).toBeOnTheScreen();
  });
});
