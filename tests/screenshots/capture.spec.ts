// Writes screenshots/<size>/<state>.png.
import type {Page} from '@playwright/test';
import {APP_STATES, reachState} from '../browser/states';
import {test} from '../browser/support/test';

const SIZES = {
  phone: {width: 390, height: 844, insets: {top: 47, bottom: 34}},
  small: {width: 320, height: 568, insets: {top: 20}},
  landscape: {width: 844, height: 390, insets: {left: 47, right: 47, bottom: 21}},
  half: {width: 390, height: 400, insets: {}},
  tablet: {width: 820, height: 1180, insets: {top: 24, bottom: 20}},
  split: {width: 390, height: 240, insets: {}},
  'large-text': {width: 390, height: 844, insets: {top: 47, bottom: 34}},
};
const PLAYER_STATE_NAME = /^(player|lines|options)/;

/** Approximates system text at 200%, which browsers lack. One-line control labels stop at 130%. */
function enlargeText(page: Page): Promise<void> {
  return page.evaluate(() => {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir=auto], input')];
    const styles = elements.map(element => {
      const {fontFamily, fontSize, lineHeight, whiteSpace} = getComputedStyle(element);
      return {fontFamily, fontSize, lineHeight, whiteSpace};
    });
    elements.forEach((element, index) => {
      const {fontFamily, fontSize, lineHeight, whiteSpace} = styles[index];
      if (!/^Inter-(?!Extra)/.test(fontFamily)) return;
      const scale = whiteSpace === 'nowrap' ? 1.3 : 2;
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    });
  });
}

for (const [sizeName, {width, height, insets}] of Object.entries(SIZES)) {
  for (const [name, state] of Object.entries(APP_STATES)) {
    if (sizeName === 'split' && !PLAYER_STATE_NAME.test(name)) continue;

    test.describe(sizeName, () => {
      test.use({viewport: {width, height}, expectedError: state.expectedError ?? null});

      test(name, async ({app, page}) => {
        const devtools = await page.context().newCDPSession(page);
        await devtools.send('Emulation.setSafeAreaInsetsOverride', {insets});
        await reachState(app, state);
        if (sizeName === 'large-text') {
          await enlargeText(page);
          await app.waitForStableLayout();
        }
        await page.screenshot({path: `screenshots/${sizeName}/${name}.png`});
      });
    });
  }
}
