// Collects drizzle-kit's SQL files into one JSON array, which the app can import.
import { readdir, readFile, writeFile } from 'node:fs/promises';

const directory = new URL('../services/database/migrations/', import.meta.url);
const fileNames = (await readdir(directory)).filter((name) => name.endsWith('.sql')).sort();
const scripts = await Promise.all(
  fileNames.map((name) => readFile(new URL(name, directory), 'utf8')),
);
await writeFile(new URL('scripts.json', directory), JSON.stringify(scripts, null, 2));
