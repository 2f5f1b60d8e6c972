import {screen} from '@testing-library/react-native';
import {createSrtText, TEN_MINUTES} from '../support/factories';
import {
  advanceTime,
  performAccessibilityAction,
  press,
  pressInSheet,
  typeText,
} from '../support/renderApp';
import * as viewer from '../support/viewerSteps';

const SEED = {files: [{name: 'Éclair.fr.srt'}, {name: 'Zephyr.en.srt'}, {name: 'Anchor.en.srt'}]};

async function chooseSortOrder(name: string): Promise<void> {
  await press(/^Sort by/);
  await pressInSheet(name, 'radio');
}

describe('the list', () => {
  test('is sorted by last opened by default', async () => {
    await viewer.renderPlayer(SEED, 'Zephyr');

    await press('Close player');

    expect(viewer.getLibraryTitles()).toEqual(['Zephyr', 'Anchor', 'Éclair']);
  });

  test('sorts by date added', async () => {
    await viewer.renderPlayer(SEED, 'Éclair');
    await press('Close player');

    await chooseSortOrder('Date added');

    expect(viewer.getLibraryTitles()).toEqual(['Anchor', 'Zephyr', 'Éclair']);
  });

  test('sorts by title, ignoring accents', async () => {
    await viewer.renderLibrary(SEED);

    await chooseSortOrder('Title');

    expect(viewer.getLibraryTitles()).toEqual(['Anchor', 'Éclair', 'Zephyr']);
  });

  test('filters by text, ignoring case and accents', async () => {
    await viewer.renderLibrary(SEED);

    await typeText('Search your library', 'ECLA');

    expect(viewer.getLibraryTitles()).toEqual(['Éclair']);
  });

  test('filters by language', async () => {
    await viewer.renderLibrary(SEED);

    await press('Language: All languages');
    await pressInSheet('French', 'radio');

    expect(viewer.getLibraryTitles()).toEqual(['Éclair']);
  });

  test('offers to clear filters that match nothing', async () => {
    await viewer.renderLibrary(SEED);
    await typeText('Search your library', 'zzyzx');

    await press('Clear filters');

    expect(viewer.getLibraryTitles()).toHaveLength(3);
  });

  test('offers to continue a partly watched file', async () => {
    await viewer.renderLibrary({
      files: [
        {
          name: 'Harbor.en.srt',
          content: createSrtText(TEN_MINUTES),
          playback: {positionMs: 120_000},
        },
      ],
    });

    await press('Continue watching Harbor, English · 8 min left');

    expect(await viewer.getPlayhead()).toBe('0:02:00');
  });

  test("gives screen readers each row's actions", async () => {
    await viewer.renderLibrary(SEED);
    const row = screen.getByRole('button', {name: /^Anchor, English/});
    expect(row.props.accessibilityActions.map(({label}) => label)).toEqual([
      'Share',
      'Rename',
      'Delete',
    ]);

    await performAccessibilityAction(row, 'rename');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Anchor');
  });
});

describe('Rename', () => {
  async function renameAnchor(title: string): Promise<void> {
    await viewer.chooseFileAction('Anchor', 'Rename');
    await typeText('Name', title);
    await pressInSheet('Save');
  }

  test('changes the title', async () => {
    await viewer.renderLibrary(SEED);

    await renameAnchor('  Buoy ');

    expect(viewer.getLibraryTitles()).toEqual(['Buoy', 'Zephyr', 'Éclair']);
  });

  test.each([
    ['   ', 'Type a name.'],
    ['x'.repeat(121), 'Use 120 characters or fewer.'],
  ])('refuses invalid title %#', async (title, message) => {
    await viewer.renderLibrary(SEED);

    await renameAnchor(title);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('keeps the typed title when the save fails', async () => {
    const app = await viewer.renderLibrary(SEED);
    app.fileSystem.switches.failsWrites = true;

    await renameAnchor('Buoy');

    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Buoy');
  });

  test("sets an imported file's language", async () => {
    await viewer.renderLibrary({files: [{name: 'Harbor.srt'}]});
    await viewer.chooseFileAction('Harbor', 'Rename');

    await press('Language, Unknown language');
    await pressInSheet(/^German/, 'radio');
    await pressInSheet('Save');

    expect(screen.getByText('German · Imported')).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  test('does nothing if it is canceled', async () => {
    await viewer.renderLibrary(SEED);
    await viewer.chooseFileAction('Anchor', 'Delete');

    await pressInSheet('Cancel');

    expect(viewer.getLibraryTitles()).toHaveLength(3);
  });

  test('of several files can be undone for one of them', async () => {
    const app = await viewer.renderLibrary(SEED);
    await viewer.deleteFile('Anchor');
    await viewer.deleteFile('Zephyr');
    expect(screen.getAllByRole('button', {name: 'Undo'})).toHaveLength(2);

    await press('Undo');
    await advanceTime(5000);

    expect(viewer.getLibraryTitles()).toEqual(['Zephyr', 'Éclair']);
    expect(app.listSubtitleFiles()).toHaveLength(2);
  });

  test('is completed at the next launch if the app is killed', async () => {
    const app = await viewer.renderLibrary({
      files: [{name: 'Harbor.srt', playback: {positionMs: 1}}],
    });
    await viewer.deleteFile('Harbor');

    const restartedApp = await app.restart();

    expect(restartedApp.listSubtitleFiles()).toEqual([]);
    expect(restartedApp.readStore()).toMatchObject({
      files: [],
      playbackStates: [],
      pendingDeletions: [],
    });
  });
});

describe('Share', () => {
  test.each([
    ['Mission: Impossible', 'Mission Impossible.srt'],
    ['a/b', 'a b.srt'],
  ])('names the file for "%s" %s', async (title, expectedName) => {
    const app = await viewer.renderLibrary({files: [{name: 'file.srt', metadata: {title}}]});

    await viewer.chooseFileAction(title, 'Share');

    expect(app.shareSheet.shareFile.mock.lastCall[0].split('/').at(-1)).toBe(expectedName);
  });

  test('offers to remove the entry of a missing file, and shares nothing', async () => {
    const app = await viewer.renderLibrary({files: [{name: 'Harbor.srt', isMissing: true}]});
    await viewer.chooseFileAction('Harbor', 'Share');
    expect(screen.getByText('File not found')).toBeOnTheScreen();

    await pressInSheet('Remove from library');

    expect(viewer.getLibraryTitles()).toEqual([]);
    expect(app.shareSheet.shareFile).not.toHaveBeenCalled();
  });

  test('removes its copy at the next launch', async () => {
    const app = await viewer.renderLibrary(SEED);
    await viewer.chooseFileAction('Anchor', 'Share');

    await app.restart();

    expect(await app.fileSystem.exists(app.shareSheet.shareFile.mock.lastCall[0])).toBe(false);
  });
});
