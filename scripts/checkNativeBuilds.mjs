// Exports the production bundles and generates the native projects, then inspects both.
// Neither step needs a native SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'dist-native';
const NATIVE_DIRECTORIES = ['ios', 'android'];

const readText = (file) => readFileSync(file, 'utf8');

function runExpo(...expoArguments) {
  const env = { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' };
  execFileSync('npx', ['expo', ...expoArguments], { env, stdio: ['ignore', 'ignore', 'inherit'] });
}

function checkBundles() {
  runExpo(
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--no-bytecode',
    '--no-minify',
    '--source-maps',
    '--output-dir',
    EXPORT_DIRECTORY,
  );
  const mapFiles = readdirSync(EXPORT_DIRECTORY, { recursive: true }).filter((file) =>
    file.endsWith('.map'),
  );
  assert.equal(mapFiles.length, 2, 'Expected one source map per platform.');
  for (const mapFile of mapFiles) {
    const { sources } = JSON.parse(readText(path.join(EXPORT_DIRECTORY, mapFile)));
    assert.ok(
      sources.includes('/app/registerApp.tsx'),
      `${mapFile} does not list the app's sources.`,
    );
    const unexpectedSources = sources.filter((source) => /^\/(dev|testing|e2e)\//.test(source));
    assert.deepEqual(unexpectedSources, [], `${mapFile} holds development code.`);
  }
}

function checkAndroidProject() {
  const manifest = readText('android/app/src/main/AndroidManifest.xml');
  assert.match(manifest, /android\.permission\.CAMERA/);
  assert.match(manifest, /android\.permission\.RECORD_AUDIO/);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(manifest, /LOCATION|usesCleartextTraffic="true"/);
  assert.match(readText('android/gradle.properties'), /expo\.sqlite\.useSQLCipher=true/);
}

function checkIosProject() {
  const permissionKeys = Object.keys(JSON.parse(readText('config/locales/native/fr.json')).ios);
  const infoPlist = readText('ios/Palier/Info.plist');
  for (const key of permissionKeys) {
    assert.ok(infoPlist.includes(key), `Info.plist lacks ${key}.`);
    for (const language of ['fr', 'en']) {
      const texts = readText(`ios/Palier/Supporting/${language}.lproj/InfoPlist.strings`);
      assert.ok(texts.includes(key), `${key} has no text in "${language}".`);
    }
  }
  assert.match(infoPlist, /BGTaskSchedulerPermittedIdentifiers/);
  assert.equal(
    JSON.parse(readText('ios/Podfile.properties.json'))['expo.sqlite.useSQLCipher'],
    'true',
  );
}

function checkNativeProjects() {
  assert.ok(!NATIVE_DIRECTORIES.some(existsSync), 'Delete ios/ and android/ before this check.');
  try {
    runExpo('prebuild', '--no-install');
    checkAndroidProject();
    checkIosProject();
  } finally {
    for (const directory of NATIVE_DIRECTORIES) rmSync(directory, { recursive: true, force: true });
  }
}

checkNativeProjects();
checkBundles();
console.log('The iOS and Android bundles and projects pass.');
