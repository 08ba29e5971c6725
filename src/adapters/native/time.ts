import type { TimeSource } from '../adapters';

export const time: TimeSource = {
  getNowMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
};
