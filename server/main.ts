import { once } from 'node:events';
import { readConfiguration } from './configuration';
import { exitWithError } from './errors';
import { startServer } from './startServer';

async function runServer(): Promise<void> {
  const server = await startServer(readConfiguration(process.env));
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  console.log(`Statistics server listening on port ${server.port}`);
  await stopSignal;
  await server.stop();
}

runServer().catch(exitWithError);
