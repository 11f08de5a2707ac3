import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import axios, { type AxiosInstance } from 'axios';

import accounts from './accounts.json';

const START_TIMEOUT_MS = 120_000;

export type ApiSession = { client: AxiosInstance; userId: string; token: string };

function isServerReady(apiUrl: string): Promise<boolean> {
  return axios.get(`${apiUrl}/ready`, { timeout: 5000 }).then(
    () => true,
    () => false,
  );
}

/** Runs `task` against a throwaway server on `port`, or against the one that already uses it. */
export async function runWithTemporaryStack<Result>(
  port: number,
  task: (apiUrl: string) => Promise<Result>,
): Promise<Result> {
  const apiUrl = `http://127.0.0.1:${port}`;
  if (await isServerReady(apiUrl)) return task(apiUrl);

  const command = ['scripts/runPython.mjs', '-m', 'dev', '--temporary', '--port', String(port)];
  const stack = spawn(process.execPath, command, { stdio: 'ignore' });
  const exit = once(stack, 'exit');
  try {
    const deadline = Date.now() + START_TIMEOUT_MS;
    while (!(await isServerReady(apiUrl))) {
      if (stack.exitCode !== null || Date.now() > deadline) {
        throw new Error(`The server did not start. Run "node ${command.join(' ')}" to see why.`);
      }
      await sleep(250);
    }
    return await task(apiUrl);
  } finally {
    stack.kill();
    await exit;
  }
}

/** Signs in as the first development account that has `role`. */
export async function signInWithRole(
  apiUrl: string,
  role: 'owner' | 'member',
): Promise<ApiSession> {
  const { email, password } = accounts.find((account) => account.role === role)!;
  const { data } = await axios.post(`${apiUrl}/auth/password`, { email, password });
  const headers = { Authorization: `Bearer ${data.token}` };
  return {
    client: axios.create({ baseURL: apiUrl, headers }),
    userId: data.userId,
    token: data.token,
  };
}
