/** `npm run dev`: Metro for a phone, the browser preview and, with `DATABASE_URL` set, the statistics server. */
import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';
import { networkInterfaces } from 'node:os';

const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };

/** The address at which a phone on the same network reaches this computer. */
function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost';
}

const lanAddress = getLanAddress();
const serverPort = process.env.PORT ?? '3000';
const serverUrl = process.env.DATABASE_URL ? `http://${lanAddress}:${serverPort}` : undefined;

const commands: ConcurrentlyCommandInput[] = [
  {
    name: 'phone',
    command: `expo start --dev-client --port ${METRO_PORT}`,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_STATS_URL: process.env.EXPO_PUBLIC_STATS_URL ?? serverUrl },
  },
  { name: 'preview', command: `expo start dev --web --port ${PREVIEW_PORT}`, env: EXPO_ENVIRONMENT },
];
if (serverUrl)
  commands.push({ name: 'server', command: 'npm run --silent server', env: { PORT: serverPort } });

console.log(`
  Browser preview    http://localhost:${PREVIEW_PORT}/?tv=1
  Development build  http://${lanAddress}:${METRO_PORT}
  Statistics server  ${serverUrl ?? 'not started (DATABASE_URL is not set)'}
`);

concurrently(commands, { prefixColors: 'auto', killOthersOn: ['failure'] }).result.catch(() => {
  process.exitCode = 1;
});
