import {screen} from '@testing-library/react-native';
import {advanceTime, press, renderApp, typeText} from '../support/renderApp';
import * as viewer from '../support/viewerSteps';

const OFFLINE_MESSAGE = "You're offline — your library still works";
const FRENCH = {settings: {defaultLanguage: 'fr'}};

describe('the search form', () => {
  test.each([
    ['A', 'Type at least 2 characters.'],
    ['A'.repeat(101), 'Use 100 characters or fewer.'],
  ])('explains an invalid query of %#', async (query, message) => {
    await renderApp();

    await viewer.search(query);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test("starts in the device's language", async () => {
    await renderApp(undefined, {deviceLocale: 'pt_BR'});

    expect(screen.getByRole('button', {name: 'Language: Portuguese'})).toBeOnTheScreen();
  });

  test('finds a language by its native name', async () => {
    await renderApp();
    await press('Language: English');

    await typeText('Find a language', 'francais');

    expect(screen.getByRole('radio', {name: 'French, Français'})).toBeOnTheScreen();
    expect(screen.queryByRole('radio', {name: /German/})).toBeNull();
  });

  test('runs a recent query again with its language and type', async () => {
    await renderApp({recentQueries: [{query: 'Amelie', languageCode: 'fr', mediaType: 'series'}]});

    await press('Amelie, French · Series');

    expect(viewer.getResultNames()).toEqual([expect.stringMatching(/^Amélie en cuisine/)]);
  });

  test('remembers a query', async () => {
    await renderApp();

    await viewer.search(' Parasite ');
    await press('Back');

    expect(screen.getByRole('button', {name: 'Parasite, English · All'})).toBeOnTheScreen();
  });

  test('says so in a build without a catalog', async () => {
    await renderApp(undefined, {catalog: null});

    expect(screen.getByText("There's no catalog in this build")).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Search subtitles'})).toBeDisabled();
  });
});

describe('results', () => {
  test('show every field of an episode', async () => {
    await renderApp();

    await viewer.search('dark 1x03');

    expect(viewer.getResultNames()).toEqual([
      expect.stringMatching(
        /^Dark, 2017 · Series · S01E03 · English, Dark.S01E03.720p.WEB, \d+ downloads$/,
      ),
    ]);
  });

  test('have an empty state', async () => {
    await renderApp();

    await viewer.search('Zzyzx');

    expect(
      screen.getByText('No subtitles found. Try another language or spelling.'),
    ).toBeOnTheScreen();
  });

  test('follow a filter that is changed in place', async () => {
    await renderApp();
    await viewer.search('Amelie');

    await viewer.chooseLanguage('Japanese');

    expect(viewer.getResultNames()).toEqual([expect.stringContaining('Japanese')]);
  });

  test('are not replaced by a late response to an earlier filter', async () => {
    const app = await renderApp(FRENCH);
    app.catalog.switches.delayMs = 5000;
    await viewer.search('Amelie');
    app.catalog.switches.delayMs = 0;

    await press('Series', 'radio');
    await advanceTime(6000);

    expect(viewer.getLoadedResults()).toHaveLength(1);
  });

  test('cancel their search when the screen closes', async () => {
    const search = jest.fn(() => new Promise(() => undefined));
    await renderApp(undefined, {catalog: {search}});
    await viewer.search('Amelie');

    await press('Back');

    expect(search.mock.lastCall[1].aborted).toBe(true);
  });

  test('keep their rows when a later page fails, and continue on Retry', async () => {
    const app = await renderApp(FRENCH);
    await viewer.search('Amelie');
    app.catalog.switches.fault = 'serverError';
    await viewer.scrollResultsToEnd();
    expect(viewer.getLoadedResults()).toHaveLength(20);

    app.catalog.switches.fault = 'none';
    await press('Retry');

    expect(viewer.getLoadedResults()).toHaveLength(28);
  });

  test('suggest adding the year to a short title', async () => {
    await renderApp();

    await viewer.search('Up');

    expect(screen.getByText(/Add the year, like/)).toBeOnTheScreen();
  });
});

describe('a catalog failure', () => {
  test.each([
    ['timeout', 'The catalog took too long to answer.'],
    ['rateLimited', 'Too many requests, try again in a minute.'],
    ['keyRejected', /app update/],
    ['serverError', /having trouble/],
    ['invalidResponse', /couldn't be read/],
    ['unreachable', OFFLINE_MESSAGE],
  ])('of kind %s is explained, and Retry recovers', async (fault, message) => {
    const app = await renderApp();
    app.catalog.switches.fault = fault;
    await viewer.search('Parasite');
    await advanceTime(10_000);
    expect(screen.getByText(message)).toBeOnTheScreen();

    app.catalog.switches.fault = 'none';
    await press('Retry');

    expect(viewer.getResultNames()).toHaveLength(1);
  });

  test('of kind unreachable disables the search form', async () => {
    const app = await renderApp();
    app.catalog.switches.fault = 'unreachable';
    await viewer.search('Parasite');

    await press('Back');

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Search subtitles'})).toBeDisabled();
  });

  test('is not retried automatically', async () => {
    const app = await renderApp();
    app.catalog.switches.fault = 'rateLimited';
    await viewer.search('Parasite');
    app.catalog.switches.fault = 'none';

    await advanceTime(60_000);

    expect(viewer.getResultNames()).toEqual([]);
  });
});
