import type {Seed} from '../../support/seedLibrary';
import type {PreviewPage} from '../support/PreviewPage';

/** A screen, sheet, toast or state of the app, and how a viewer reaches it. */
export interface AppState {
  seed?: Seed;
  path?: string;
  reach?: (app: PreviewPage) => Promise<unknown>;
  /** Visible once the state is reached. */
  text: string | RegExp;
  expectedError?: RegExp;
}

export type AppStates = Record<string, AppState>;
