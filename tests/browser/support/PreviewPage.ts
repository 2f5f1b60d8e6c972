import type {Locator, Page} from '@playwright/test';
import type {CatalogSwitches} from '../../../dev/fakes/fakeCatalog';
import type {NamedBytes} from '../../../dev/fakes/fakeDevice';
import type {FileEntries} from '../../../dev/fakes/fakeFileSystem';
import {STORAGE_KEY} from '../../../dev/preview/storageKey';
import type {LifecycleState} from '../../../src/types/services';
import {seedLibrary} from '../../support/seedLibrary';
import type {Seed} from '../../support/seedLibrary';

type Role = Parameters<Page['getByRole']>[0];

/** Operates the preview as a viewer would, and plays the device's and the catalog's parts. */
export class PreviewPage {
  constructor(readonly page: Page) {}

  async open(seed?: Seed, path = '/'): Promise<void> {
    if (seed) await this.writeFileSystem((await seedLibrary(seed)).entries);
    await this.page.goto(path);
    await this.page.waitForFunction(() => window.previewServices);
  }

  async writeFileSystem(entries: FileEntries): Promise<void> {
    // Any page of the preview's origin gives access to its database.
    await this.page.route('/blank', route =>
      route.fulfill({contentType: 'text/html', body: '<link rel=icon href=data:,>'}),
    );
    await this.page.goto('/blank');
    await this.page.evaluate(
      ([key, pairs]) =>
        new Promise(resolve => {
          const request = indexedDB.open('keyval-store');
          request.onupgradeneeded = () => request.result.createObjectStore('keyval');
          request.onsuccess = () => {
            const transaction = request.result.transaction('keyval', 'readwrite');
            transaction.objectStore('keyval').put(new Map(pairs), key);
            transaction.oncomplete = resolve;
          };
        }),
      [STORAGE_KEY, [...entries]] as const,
    );
  }

  find(role: Role, name: string | RegExp): Locator {
    return this.page.getByRole(role, {name, exact: true}).filter({visible: true});
  }

  findText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({visible: true}).first();
  }

  /** Presses the topmost match, since a sheet is rendered after the screen beneath it. */
  async press(name: string | RegExp, role: Role = 'button'): Promise<void> {
    await this.find(role, name).last().click();
  }

  async search(query: string): Promise<void> {
    await this.find('textbox', 'Movie or series title').fill(query);
    await this.press('Search subtitles');
  }

  async openPlayer(title: string): Promise<void> {
    await this.press('Library', 'tab');
    await this.find('button', new RegExp(`^${title}`))
      .first()
      .click();
    await this.find('button', 'Close player').waitFor();
  }

  async importFiles(files: NamedBytes[], buttonName = 'Import'): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.press(buttonName);
    await (
      await chooser
    ).setFiles(
      files.map(({name, bytes}) => ({name, mimeType: 'text/plain', buffer: Buffer.from(bytes)})),
    );
  }

  async drag(from: Locator, to: {x: number; y: number}, releases = true): Promise<void> {
    await from.hover();
    await this.page.mouse.down();
    await this.page.mouse.move(to.x, to.y, {steps: 12});
    if (releases) await this.page.mouse.up();
  }

  /** Resolves once sheets and toasts have stopped moving and fading in. */
  async waitForStableLayout(): Promise<void> {
    await this.page.evaluate(async () => {
      const describeLayout = () =>
        [...document.querySelectorAll('[role=button], [role=heading]')]
          .map(element => JSON.stringify(element.getBoundingClientRect()))
          .join();
      const isFading = () =>
        document
          .getAnimations()
          .some(
            animation =>
              animation.playState === 'running' && animation.effect?.getTiming().iterations === 1,
          );
      await document.fonts.ready;
      let layout = '';
      for (let stableFrameCount = 0; stableFrameCount < 12;) {
        await new Promise(requestAnimationFrame);
        const nextLayout = describeLayout();
        stableFrameCount = nextLayout === layout && !isFading() ? stableFrameCount + 1 : 0;
        layout = nextLayout;
      }
    });
  }

  async setCatalog(switches: Partial<CatalogSwitches>): Promise<void> {
    await this.page.evaluate(
      changes => Object.assign(window.previewServices?.catalog.switches ?? {}, changes),
      switches,
    );
  }

  async failWrites(): Promise<void> {
    await this.page.evaluate(() =>
      Object.assign(window.previewServices?.fileSystem.switches ?? {}, {failsWrites: true}),
    );
  }

  /** Makes every later read of a file wait forever. */
  async stallReads(): Promise<void> {
    await this.page.evaluate(() => {
      const readBase64 = () => new Promise(() => undefined);
      Object.assign(window.previewServices?.fileSystem ?? {}, {readBase64});
    });
  }

  async goOffline(): Promise<void> {
    await this.page.evaluate(() => window.previewServices?.networkMonitor.emit(false));
  }

  async setLifecycle(state: LifecycleState): Promise<void> {
    await this.page.evaluate(value => window.previewServices?.appLifecycle.emit(value), state);
  }

  /** Keeps the Player's controls from hiding, by reporting that a screen reader is on. */
  async pinControls(): Promise<void> {
    await this.page.evaluate(() => window.previewServices?.screenReader.emit(true));
  }

  /** From now on only `advanceClocks` moves playback, however slowly the test runs. */
  async freezeMonotonicClock(): Promise<void> {
    await this.page.evaluate(() => {
      const nowMs = performance.now();
      Object.assign(window.previewServices?.clock ?? {}, {getMonotonicMs: () => nowMs});
    });
  }

  /** Moves both of the app's clocks forward. */
  async advanceClocks(durationMs: number): Promise<void> {
    await this.page.evaluate(deltaMs => {
      const clock = window.previewServices?.clock;
      if (!clock) throw new Error('window.previewServices is not set');
      const {getWallMs, getMonotonicMs} = clock;
      clock.getWallMs = () => getWallMs() + deltaMs;
      clock.getMonotonicMs = () => getMonotonicMs() + deltaMs;
    }, durationMs);
  }
}
