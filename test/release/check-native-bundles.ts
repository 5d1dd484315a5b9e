// Checks the output of `npm run build:native`.
import assert from 'node:assert/strict';
import { statSync } from 'node:fs';

import { findForbiddenModules, readModulePaths } from './support/bundle-contents';
import { findFiles } from './support/project-files';

const MAX_BUNDLE_MB = 7;

for (const platform of ['ios', 'android']) {
  const [bundlePath, ...otherPaths] = findFiles(`build/native/_expo/static/js/${platform}`, '.hbc');
  assert(bundlePath && otherPaths.length === 0, `Expected exactly one ${platform} Hermes bundle`);

  const modulePaths = readModulePaths(bundlePath);
  const sizeMb = statSync(bundlePath).size / 1e6;
  console.log(
    `${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode, ${modulePaths.length} modules`,
  );
  assert(sizeMb < MAX_BUNDLE_MB, `The ${platform} bundle exceeds ${MAX_BUNDLE_MB} MB`);
  assert.deepEqual(findForbiddenModules(modulePaths), []);
}
