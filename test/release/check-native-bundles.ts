// Checks the output of `npm run build:native -- --source-maps`.
import assert from 'node:assert/strict';
import { existsSync, statSync } from 'node:fs';

import { findForbiddenModules, readModulePaths } from './support/bundle-contents';
import { findFiles } from './support/project-files';

for (const platform of ['ios', 'android']) {
  const [bundlePath, ...otherPaths] = findFiles(`build/native/_expo/static/js/${platform}`, '.hbc');
  assert(bundlePath && otherPaths.length === 0, `Expected exactly one ${platform} Hermes bundle`);
  assert(
    existsSync(`${bundlePath}.map`),
    'No source map: run `npm run build:native -- --source-maps`',
  );

  const modulePaths = readModulePaths(bundlePath);
  const sizeMb = statSync(bundlePath).size / 1e6;
  console.log(
    `${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode, ${modulePaths.length} modules`,
  );
  assert.deepEqual(findForbiddenModules(modulePaths), []);
}
