import {defineConfig} from '@playwright/test';
import {findChromium} from './scripts/findChromium';

const port = Number(process.env.TEST_PORT || 8197);

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  timeout: 90_000,
  expect: {timeout: 15_000},
  reporter: 'dot',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    actionTimeout: 20_000,
    launchOptions: {executablePath: findChromium()},
  },
  projects: [
    {name: 'browser', testDir: 'tests/browser'},
    {name: 'screenshots', testDir: 'tests/screenshots'},
  ],
  // The development bundle, because only it reports React's warnings on the console.
  webServer: {
    command: 'npm run dev',
    env: {PORT: String(port)},
    url: `http://127.0.0.1:${port}/dev/preview/index.bundle?platform=web&dev=true&minify=false`,
    reuseExistingServer: Boolean(process.env.TEST_PORT),
    timeout: 600_000,
  },
});
