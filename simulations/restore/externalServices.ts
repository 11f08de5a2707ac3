import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/**
 * Runs `task` with a new PostgreSQL server, Redis server, SMTP sink and timestamp authority on the
 * four ports after `apiPort`. `task` receives the settings that point at them.
 */
export async function runWithExternalServices<Result>(
  directory: string,
  apiPort: number,
  task: (settings: Record<string, string>) => Promise<Result>,
): Promise<Result> {
  const command = ['scripts/runPython.mjs', '-m', 'simulations.external_services'];
  const services = spawn(process.execPath, [...command, directory, String(apiPort)], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(services, 'exit');
  try {
    for await (const line of createInterface(services.stdout)) return await task(JSON.parse(line));
    throw new Error('The external services did not start.');
  } finally {
    services.stdin.end();
    await exit;
  }
}
