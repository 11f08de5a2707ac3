// Runs Python in the server's environment, with the variables that Node loaded from .env.
import { spawn } from 'node:child_process';

const python = spawn('poetry', ['run', 'python', ...process.argv.slice(2)], {
  cwd: new URL('../server/', import.meta.url),
  stdio: 'inherit',
});

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => python.kill(signal));
python.on('exit', (exitCode) => process.exit(exitCode ?? 1));
python.on('error', (error) => {
  console.error(`Cannot run Poetry; see the README's requirements. ${error.message}`);
  process.exit(1);
});
