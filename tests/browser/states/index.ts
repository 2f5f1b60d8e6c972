import {expect} from '@playwright/test';
import type {PreviewPage} from '../support/PreviewPage';
import type {AppState} from './appState';
import {CATALOG_STATES} from './catalogStates';
import {LIBRARY_STATES} from './libraryStates';
import {PLAYER_STATES} from './playerStates';

export const APP_STATES = {...CATALOG_STATES, ...LIBRARY_STATES, ...PLAYER_STATES};

export async function reachState(
  app: PreviewPage,
  {seed, path, reach, text}: AppState,
): Promise<void> {
  await app.open(seed, path);
  await reach?.(app);
  await expect(app.findText(text)).toBeVisible();
  await app.waitForStableLayout();
}
