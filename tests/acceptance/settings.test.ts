import {screen} from '@testing-library/react-native';
import {colors} from '../../src/styles/theme';
import {press, pressInSheet, renderApp} from '../support/renderApp';
import * as viewer from '../support/viewerSteps';

async function renderSettings(...args: Parameters<typeof renderApp>) {
  const app = await renderApp(...args);
  await press('Settings', 'tab');
  return app;
}

function getPreviewLine() {
  // The match is the span. Its nearest host ancestor is the line, which carries the style.
  let element = screen.getByText('This is how it looks.').parent;
  while (typeof element.type !== 'string') element = element.parent;
  return element;
}

test('the preview follows the color and the size', async () => {
  await renderSettings();

  await press('Yellow', 'radio');
  await viewer.slideTo('Font size', 36);

  expect(getPreviewLine()).toHaveStyle({color: colors.subtitleYellow, fontSize: 36});
});

test('settings survive a restart', async () => {
  const app = await renderSettings();
  await press('Box', 'radio');
  await press('Keep screen awake while playing', 'switch');

  await app.restart();
  await press('Settings', 'tab');

  expect(screen.getByRole('radio', {name: 'Box'})).toBeChecked();
  expect(screen.getByRole('switch', {name: /Keep screen awake/})).not.toBeChecked();
});

test('a failed save is shown, and the setting keeps its value', async () => {
  const app = await renderSettings();
  app.fileSystem.switches.failsWrites = true;

  await press('Yellow', 'radio');

  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: 'White'})).toBeChecked();
});

test('the default language applies to the search form', async () => {
  await renderSettings();

  await press('Default language, English');
  await pressInSheet(/^German/, 'radio');
  await press('Search', 'tab');

  expect(screen.getByRole('button', {name: 'Language: German'})).toBeOnTheScreen();
});

test('the default font size applies to a file that has none of its own', async () => {
  await viewer.renderPlayer({files: [{name: 'Harbor.srt'}], settings: {defaultFontSizePt: 30}});

  expect(screen.getByRole('adjustable', {name: 'Font size'})).toHaveAccessibilityValue({now: 30});
});

test('clearing recent searches leaves them in no file', async () => {
  const app = await renderSettings({
    recentQueries: [{query: 'Parasite', languageCode: 'en', mediaType: 'all'}],
  });

  await press('Clear recent searches');

  const contents = [...app.fileSystem.entries.values()].map(base64 => atob(base64 ?? ''));
  expect(contents.join()).not.toContain('Parasite');
});

test('About states that nothing is collected, and credits the icons', async () => {
  await renderSettings();
  expect(screen.getByText('Nothing is collected')).toBeOnTheScreen();

  await press('Licenses');

  expect(screen.getByText(/480 Design/)).toBeOnTheScreen();
});
