import type { PingResult, StatsClient } from '../adapters';

const DEFAULT_TIMEOUT_MS = 10_000;

function getPingResult(status: number): PingResult {
  // Only 204 is the server's own answer; a Wi-Fi login page answers 200.
  if (status === 204) return 'accepted';
  return status === 400 || status === 413 ? 'rejected' : 'failed';
}

/** `serverUrl` is the server's base address, such as `https://stats.example.com`. */
export function createStatsClient(serverUrl: string, timeoutMs: number = DEFAULT_TIMEOUT_MS): StatsClient {
  const pingUrl = `${serverUrl.replace(/\/$/, '')}/v1/ping`;
  return {
    async sendPing(ping, signal) {
      try {
        const response = await fetch(pingUrl, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify(ping),
          credentials: 'omit',
          signal: AbortSignal.any([signal, AbortSignal.timeout(timeoutMs)]),
        });
        return getPingResult(response.status);
      } catch {
        return 'failed';
      }
    },
  };
}
