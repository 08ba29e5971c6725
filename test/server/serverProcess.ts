import { spawn } from 'node:child_process';
import { once } from 'node:events';

type Environment = Record<string, string | undefined>;

/** Runs a TypeScript entry point. `result` resolves with its exit code and everything that it printed. */
export function spawnScript(scriptPath: string, environment: Environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', scriptPath], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  return { child, result: once(child, 'close').then(([exitCode]) => ({ exitCode, output })) };
}

/** Starts `server/main.ts` on a free loopback port. */
export async function startServerProcess(environment: Environment) {
  const { child, result } = spawnScript('server/main.ts', environment);
  const [firstLine] = await Promise.race([
    once(child.stdout, 'data'),
    result.then(({ output }) => Promise.reject(new Error(`The server exited: ${output}`))),
  ]);
  return {
    url: `http://127.0.0.1:${/port (\d+)/.exec(String(firstLine))![1]}`,
    processId: child.pid!,
    stop() {
      child.kill('SIGTERM');
      return result;
    },
  };
}
