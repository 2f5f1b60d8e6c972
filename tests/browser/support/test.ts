import {test as base, expect} from '@playwright/test';
import {PreviewPage} from './PreviewPage';

/** Every test fails on a console error, an uncaught exception or a request to another host. */
export const test = base.extend<{app: PreviewPage; expectedError: RegExp | null}>({
  expectedError: [null, {option: true}],
  app: async ({page, baseURL, expectedError}, runTest) => {
    const errors: string[] = [];
    page.on('console', message => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', error => errors.push(error.message));
    page.on('request', request => {
      const url = request.url();
      if (url.startsWith('http') && !url.startsWith(String(baseURL)))
        errors.push(`Request to ${url}`);
    });
    await runTest(new PreviewPage(page));
    expect(errors.filter(error => !expectedError?.test(error))).toEqual([]);
  },
});

export {expect};
