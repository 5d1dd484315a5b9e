const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Inline requires run a library's modules at their first use and not at launch. The app's own
// modules are exempt, so that preloading a screen in idle time also runs what it imports.
config.transformer.getTransformOptions = async () => {
  const sourceDirectory = join(__dirname, 'src');
  const sourcePaths = readdirSync(sourceDirectory, { recursive: true });
  const blockList = Object.fromEntries(
    sourcePaths.map((path) => [join(sourceDirectory, path), true]),
  );
  return { transform: { experimentalImportSupport: true, inlineRequires: { blockList } } };
};

module.exports = config;
