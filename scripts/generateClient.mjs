// Writes the app's copies of the files that the server owns.
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';

import openapiTypeScript, { astToString } from 'openapi-typescript';

const serverDirectory = new URL('../server/', import.meta.url);
const outputDirectory = new URL('../services/api/generated/', import.meta.url);

const readServerFile = (path) => readFile(new URL(path, serverDirectory), 'utf8');
const writeOutputFile = (name, text) => writeFile(new URL(name, outputDirectory), text);

/** Returns the text of each file of a directory, by file name. */
async function readServerDirectory(path) {
  const entries = await readdir(new URL(path, serverDirectory), { withFileTypes: true });
  const names = entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
  const files = names.sort().map(async (name) => [name, await readServerFile(path + name)]);
  return Object.fromEntries(await Promise.all(files));
}

await rm(outputDirectory, { recursive: true, force: true });
await mkdir(outputDirectory, { recursive: true });

const schema = await openapiTypeScript(new URL('openapi.json', serverDirectory));
await writeOutputFile('schema.ts', astToString(schema));
await writeOutputFile('catalog.json', await readServerFile('palier/catalog/catalog.json'));
await writeOutputFile('documentLabels.json', await readServerFile('palier/documents/labels.json'));
await writeOutputFile(
  'documentTemplates.json',
  JSON.stringify(await readServerDirectory('palier/documents/templates/'), null, 2),
);
