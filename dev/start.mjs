// Starts the server stack, waits for the API, then starts Expo. Either one exiting stops both.
import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

const HEALTH_URL = 'http://127.0.0.1:8000/health';
const POLL_INTERVAL_MS = 300;

const children = [];
let isStopping = false;

function stopChildren() {
  isStopping = true;
  for (const child of children) child.kill('SIGTERM');
}

function startNodeScript(scriptArguments, stdin, cwd) {
  const child = spawn(process.execPath, scriptArguments, {
    stdio: [stdin, 'inherit', 'inherit'],
    cwd,
  });
  children.push(child);
  child.on('exit', (exitCode) => {
    if (!isStopping) process.exitCode = exitCode ?? 1;
    stopChildren();
  });
}

async function isApiReady() {
  const response = await fetch(HEALTH_URL).catch(() => null);
  return response?.ok ?? false;
}

process.on('SIGINT', stopChildren);
process.on('SIGTERM', stopChildren);

startNodeScript(['scripts/runPython.mjs', '-m', 'dev'], 'ignore');
while (!isStopping && !(await isApiReady())) await sleep(POLL_INTERVAL_MS);
if (!isStopping) {
  // NativeWind gives a phone no styles unless the working directory is Expo's project root.
  startNodeScript(['../node_modules/expo/bin/cli', 'start', '--dev-client'], 'inherit', 'dev');
}
