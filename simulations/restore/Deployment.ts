import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync, readFileSync } from 'node:fs';
import { cp, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

const GUIDE_PATH = 'docs/deployment.md';
const RELEASE_CONTENTS = ['palier', 'migrations', 'alembic.ini'];

/** Returns the first shell block under `heading` in the deployment guide. */
function readDocumentedScript(heading: string): string {
  const section = readFileSync(GUIDE_PATH, 'utf8')
    .split(/^#{2,3} /m)
    .find((text) => text.startsWith(`${heading}\n`));
  const script = section?.match(/```sh\n(.*?)\n```/s)?.[1];
  if (!script) throw new Error(`${GUIDE_PATH} has no shell block under "${heading}".`);
  return script;
}

/** A copy of the server without `dev/`, operated with the commands of the deployment guide. */
export class Deployment {
  private processes: ChildProcess[] = [];
  private readonly releaseDirectory: string;
  private readonly environment: NodeJS.ProcessEnv;

  constructor(
    private readonly directory: string,
    settings: Record<string, string>,
  ) {
    this.releaseDirectory = path.join(directory, 'release');
    this.environment = { ...process.env, ...settings, PYTHONPATH: this.releaseDirectory };
  }

  async installRelease(): Promise<void> {
    for (const name of RELEASE_CONTENTS) {
      const target = path.join(this.releaseDirectory, name);
      await cp(path.join('server', name), target, { recursive: true });
    }
    // Poetry's editable install would otherwise find the checkout's dev package.
    const guard = 'raise ImportError("Production code imported dev.")\n';
    await writeFile(path.join(this.releaseDirectory, 'dev.py'), guard);
  }

  /** Returns the script's standard output. Rejects if any of its commands fails. */
  async runScript(script: string): Promise<string> {
    const options = { cwd: this.releaseDirectory, env: this.environment };
    return (await promisify(execFile)('bash', ['-euc', script], options)).stdout;
  }

  runSection(heading: string): Promise<string> {
    return this.runScript(readDocumentedScript(heading));
  }

  startProcesses(): void {
    const log = openSync(path.join(this.directory, 'server.log'), 'a');
    this.processes = readDocumentedScript('Processes')
      .split('\n')
      .map((command) =>
        spawn('bash', ['-uc', `exec ${command}`], {
          cwd: this.releaseDirectory,
          env: this.environment,
          stdio: ['ignore', log, log],
        }),
      );
  }

  async stopProcesses(): Promise<void> {
    const signalledProcesses = this.processes.splice(0).filter((child) => child.kill());
    await Promise.all(signalledProcesses.map((child) => once(child, 'exit')));
  }
}
