import {createNamedFile} from '../support/factories';
import {CYRILLIC_BYTES, LIBRARY} from './states/seeds';
import {expect, test} from './support/test';

test('a new viewer searches, downloads and plays', async ({app}) => {
  await app.open();
  await app.press('Language: English');
  await app.press(/^French/, 'radio');
  await app.search('Amelie');
  await app.press(/Amelie\.2001\.1080p\.BluRay/);

  await app.press('Download');
  await app.press('Play');
  await app.find('button', 'Close player').waitFor();
  await app.press('Play');

  await expect(app.page.getByTestId('subtitle-block')).toContainText(
    'Le dernier train part bientôt.',
  );
});

test('scrolling the results loads the next page', async ({app, page}) => {
  await app.open(LIBRARY);
  await app.search('Amelie');
  await expect(app.find('button', /downloads/)).toHaveCount(20);

  await page.getByTestId('results-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(app.find('button', /^Amélie en cuisine/)).toBeInViewport({timeout: 500});
  }).toPass();
});

test('an imported file survives a reload', async ({app, page}) => {
  await app.open();
  await app.press('Library', 'tab');
  await app.importFiles([createNamedFile('Stalker.ru.srt', CYRILLIC_BYTES)]);
  await app.findText('Added to library').waitFor();

  await page.reload();
  await app.openPlayer('Stalker');

  await expect(app.findText('Ты видел, который час?')).toBeVisible();
});

test.describe('swiping a library row', () => {
  test.beforeEach(async ({app}) => {
    await app.open(LIBRARY);
    await app.press('Library', 'tab');
    const row = app.find('button', /^Parasite, /);
    await app.drag(row, {x: 0, y: Number((await row.boundingBox())?.y) + 50});
  });

  test('does not open the Player', async ({app}) => {
    await expect(app.find('button', 'Delete')).toBeVisible();
    await expect(app.find('button', 'Close player')).toBeHidden();
  });

  test('reveals Share, which sends an .srt file', async ({app, page}) => {
    const download = page.waitForEvent('download');

    await app.waitForStableLayout();
    await app.press('Share');

    expect((await download).suggestedFilename()).toBe('Parasite.en.srt');
  });
});

test.describe('a wide window', () => {
  test.use({viewport: {width: 1400, height: 950}});

  test('frames the app beside a panel that takes it offline', async ({app, page}) => {
    await page.goto('/');
    const phone = page.frameLocator('iframe');
    await phone.getByText('How it works').waitFor();

    await app.find('checkbox', 'Offline').check();

    await expect(phone.getByText("You're offline")).toBeVisible();
  });

  test('shares a file into the app from its panel', async ({app, page}) => {
    await page.goto('/');
    const phone = page.frameLocator('iframe');
    await phone.getByText('How it works').waitFor();

    await app.importFiles([createNamedFile('Harbor.srt')], 'Incoming share…');

    await expect(phone.getByText('Added to library')).toBeVisible();
  });
});
