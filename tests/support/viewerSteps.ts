import {fireEvent, screen, within} from '@testing-library/react-native';
import {advanceTime, press, pressInSheet, renderApp, typeText} from './renderApp';
import type {Seed} from './seedLibrary';

const LIBRARY_ROW_NAME = /, \d[\d,]* cues? · /;

export async function search(query: string): Promise<void> {
  await typeText('Movie or series title', query);
  await press('Search subtitles');
}

export async function chooseLanguage(name: string): Promise<void> {
  await press(/^Language: /);
  await typeText('Find a language', name);
  await pressInSheet(new RegExp(`^${name}`), 'radio');
}

export function getResultNames(): string[] {
  const rows = screen.queryAllByLabelText(/ downloads?(,|$)/);
  return rows.map(row => row.props.accessibilityLabel);
}

/** The list's own data: without layout, a virtualized list renders only its first rows. */
export function getLoadedResults() {
  return screen.getByTestId('results-list').props.data;
}

export async function scrollResultsToEnd(): Promise<void> {
  fireEvent(screen.getByTestId('results-list'), 'endReached');
  await advanceTime();
}

/** Opens the one English subtitle for Parasite. */
export async function openDetail(): Promise<void> {
  await search('Parasite');
  await press(/^Parasite, 2019/);
}

/** In display order. The list recycles its cells, so their order in the tree can differ. */
export function getLibraryTitles(): string[] {
  const getCellIndex = element =>
    typeof element.props.index === 'number' ? element.props.index : getCellIndex(element.parent);
  return screen
    .queryAllByLabelText(LIBRARY_ROW_NAME)
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map(row => row.props.accessibilityLabel.split(', ')[0]);
}

export async function renderLibrary(...args: Parameters<typeof renderApp>) {
  const app = await renderApp(...args);
  await press('Library', 'tab');
  return app;
}

export async function chooseFileAction(title: string, action: 'Share' | 'Rename' | 'Delete') {
  await press(`More actions for ${title}`);
  await pressInSheet(action);
}

export async function deleteFile(title: string): Promise<void> {
  await chooseFileAction(title, 'Delete');
  await pressInSheet('Delete');
}

export async function openFile(title: string): Promise<void> {
  await press(new RegExp(`^${title}, .* cues? · `));
}

/** Opens the first of the seed's files, which must be titled `title`. */
export async function renderPlayer(seed: Seed, title = 'Harbor') {
  const app = await renderLibrary(seed);
  await openFile(title);
  return app;
}

async function showControls(): Promise<void> {
  if (screen.queryByLabelText('Show controls')) await press('Show controls');
}

export async function pressControl(name: string | RegExp, role?: 'switch'): Promise<void> {
  await showControls();
  await press(name, role);
}

export async function getPlayhead(): Promise<string> {
  await showControls();
  return screen.getByTestId('playhead').props.children;
}

export function getSubtitleBlock() {
  return screen.getByTestId('subtitle-block');
}

export function queryCue(text: string | RegExp) {
  return within(getSubtitleBlock()).queryByText(text);
}

/** Drags the named slider to `value`, and releases it. */
export async function slideTo(name: string, value: number): Promise<void> {
  const slider = screen.getByRole('adjustable', {name}).findByProps({tapToSeek: true});
  fireEvent(slider, 'slidingStart', value);
  fireEvent(slider, 'valueChange', value);
  await advanceTime();
  fireEvent(slider, 'slidingComplete', value);
  await advanceTime();
}

export async function openOption(name: RegExp): Promise<void> {
  await pressControl('Player options');
  await press(name);
}

export async function syncToLine(text: string): Promise<void> {
  await pressControl('Lines');
  await typeText('Find words you just heard', text);
  await press(new RegExp(`${text}, \\d`));
}
