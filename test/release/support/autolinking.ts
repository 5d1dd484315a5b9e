import { execFileSync } from 'node:child_process';

import { PROJECT_ROOT } from './project-files';

interface NativePackage {
  name: string;
  directory: string;
}

function runAutolinking<Output>(command: string, platform: string): Output {
  const cliPath = require.resolve('expo/bin/autolinking');
  const args = [cliPath, command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, args, { cwd: PROJECT_ROOT, encoding: 'utf8' }));
}

/** The Expo modules and React Native libraries that a build for `platform` links. */
export function findAutolinkedPackages(platform: 'android' | 'ios'): NativePackage[] {
  const expoModules = runAutolinking<Record<string, { path: string }>>('search', platform);
  const { dependencies } = runAutolinking<{ dependencies: Record<string, { root: string }> }>(
    'react-native-config',
    platform,
  );
  return [
    ...Object.entries(expoModules).map(([name, { path }]) => ({ name, directory: path })),
    ...Object.entries(dependencies).map(([name, { root }]) => ({ name, directory: root })),
  ];
}
