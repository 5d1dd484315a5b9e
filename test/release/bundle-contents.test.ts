import { relative } from 'node:path';

import { findForbiddenModules } from './support/bundle-contents';
import { PROJECT_ROOT } from './support/project-files';

function resolveModulePath(specifier: string): string {
  return `/${relative(PROJECT_ROOT, require.resolve(specifier)).replaceAll('\\', '/')}`;
}

test.each([
  resolveModulePath('rxdb/plugins/dev-mode'),
  resolveModulePath('rxdb/plugins/replication'),
  resolveModulePath('rxdb/plugins/replication-websocket'),
  resolveModulePath('rxdb/plugins/storage-remote'),
  resolveModulePath('../support/fake-clock'),
  '/node_modules/expo-updates/build/Updates.js',
])('the bundle check reports %s', (modulePath) => {
  expect(findForbiddenModules(['/index.ts', modulePath])).toEqual([
    expect.stringContaining(modulePath),
  ]);
});

test('the bundle check throws on a module list without the entry point', () => {
  expect(() => findForbiddenModules([])).toThrow('/index.ts');
});
