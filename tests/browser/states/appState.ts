import type {Seed} from '../../support/seedLibrary';
import type {PreviewPage} from '../support/PreviewPage';

export type Step = (app: PreviewPage) => Promise<unknown>;

/** A screen, sheet, toast or state of the app, and how a viewer reaches it. */
export interface AppState {
  seed?: Seed;
  path?: string;
  reach?: Step;
  /** Visible once the state is reached. */
  text: string | RegExp;
  expectedError?: RegExp;
}

export type AppStates = Record<string, AppState>;
