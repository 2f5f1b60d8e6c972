import {createSrtText} from '../support/factories';
import {expect, test} from './support/test';

const CONTENT = createSrtText(
  Array.from({length: 50_000}, (_, index) => [index * 2000, index * 2000 + 1900, `Line ${index}`]),
);

test.beforeEach(async ({app}) => {
  await app.open({
    files: [{name: 'Harbor.srt', content: CONTENT, playback: {positionMs: 60_000_000}}],
  });
  await app.openPlayer('Harbor');
  await app.pinControls();
});

test('Lines opens at the current one of 50,000 lines', async ({app}) => {
  await app.press('Lines');

  await expect(app.find('button', /^Current line: Line 30000,/)).toBeInViewport();
});

test('Lines follows playback', async ({app}) => {
  await app.press('Play');
  await app.press('Lines');
  await app.find('button', /^Current line/).waitFor();

  await app.advanceClocks(200_000);

  await expect(app.find('button', /^Current line: Line 301\d\d,/)).toBeInViewport();
});

test('Lines stops following when the viewer scrolls, and resumes on request', async ({
  app,
  page,
}) => {
  await app.press('Lines');
  await app.find('button', /^Current line/).waitFor();
  // Hovering over a sheet that is still moving makes Playwright scroll the list by itself.
  await app.waitForStableLayout();
  await app.find('button', /^Current line/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(app.find('button', 'Back to current line')).toBeVisible({timeout: 300});
    await expect(app.find('button', /^Current line/)).not.toBeInViewport({timeout: 300});
  }).toPass();

  await app.press('Back to current line');

  await expect(app.find('button', /^Current line/)).toBeInViewport();
});
