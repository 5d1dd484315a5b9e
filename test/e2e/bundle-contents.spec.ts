import { expect, test } from '@playwright/test';

import { findForbiddenModules, readModulePaths } from '../release/support/bundle-contents';
import { findFiles } from '../release/support/project-files';

test('the web bundle has no dev-mode plugin, replication, update client or test code', () => {
  const modulePaths = findFiles('dist/_expo', '.js').flatMap(readModulePaths);

  expect(findForbiddenModules(modulePaths)).toEqual([]);
});
