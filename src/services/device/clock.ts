import type {Clock} from '../../types/services';

// React Native provides this global but does not declare it.
declare const performance: {now(): number};

export const clock: Clock = {
  getMonotonicMs: () => performance.now(),
  getWallMs: () => Date.now(),
};
