import type { PingResult, StatsClient } from '../../src/adapters/adapters';
import type { Ping } from '../../src/domain/core/ping';

export const FAKE_TIMEOUT_MS = 10_000;

/** `refuse` is a refused connection; `reject` is the server's 400. */
type Behavior = 'accept' | 'timeOut' | 'serverError' | 'refuse' | 'reject';

const RESULTS: Record<Behavior, PingResult> = {
  accept: 'accepted',
  timeOut: 'failed',
  serverError: 'failed',
  refuse: 'failed',
  reject: 'rejected',
};

export class FakeStatsClient implements StatsClient {
  readonly calls: { ping: Ping; signal: AbortSignal }[] = [];
  readonly acceptedPings: Ping[] = [];

  constructor(public behavior: Behavior = 'accept') {}

  async sendPing(ping: Ping, signal: AbortSignal) {
    const { behavior } = this;
    this.calls.push({ ping, signal });
    if (behavior === 'accept') this.acceptedPings.push(ping);
    if (behavior === 'timeOut') {
      await new Promise((resolve) => {
        setTimeout(resolve, FAKE_TIMEOUT_MS);
        signal.addEventListener('abort', resolve);
      });
    }
    return RESULTS[behavior];
  }
}
