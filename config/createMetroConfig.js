const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.dirname(__dirname);

/** Serves both Expo project roots: the repository root and dev/. */
exports.createMetroConfig = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  // The address is inlined into the code, but is not part of the transform cache's key.
  config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? '';
  config.watchFolders = [repositoryRoot];
  // On a phone a module runs when it is first used, so one that must run at launch needs a bare
  // `import`. Chromium caches the compiled code of only the modules that run with the bundle.
  config.transformer.getTransformOptions = async (_entryFiles, { platform }) => ({
    transform: { experimentalImportSupport: true, inlineRequires: platform !== 'web' },
  });
  config.resolver.assetExts.push('wasm');
  config.resolver.blockList = [
    config.resolver.blockList,
    /[\\/](\.venv|\.dev-data|test-results|screenshots)([\\/]|$)/,
  ].flat();
  return withNativeWind(config, {
    input: path.join(repositoryRoot, 'global.css'),
    configPath: path.join(repositoryRoot, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
