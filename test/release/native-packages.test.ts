import { join } from 'node:path';

import { intersection } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';

import { findAutolinkedPackages } from './support/autolinking';
import { readProjectFile } from './support/project-files';

type VersionRanges = Record<string, string>;

interface PackageJson {
  dependencies?: VersionRanges;
  devDependencies?: VersionRanges;
  peerDependencies?: VersionRanges;
  peerDependenciesMeta?: Record<string, { optional?: boolean }>;
}

function readPackageJson(directory: string): PackageJson {
  return JSON.parse(readProjectFile(join(directory, 'package.json')));
}

function readRequiredPeers(packageName: string): string[] {
  const { peerDependencies = {}, peerDependenciesMeta = {} } = readPackageJson(
    join('node_modules', packageName),
  );
  return Object.keys(peerDependencies).filter((name) => !peerDependenciesMeta[name]?.optional);
}

const { dependencies = {}, devDependencies } = readPackageJson('.');
const pinnedRanges: VersionRanges = JSON.parse(
  readProjectFile('node_modules/expo/bundledNativeModules.json'),
);
const nativePackageNames = new Set(
  [...findAutolinkedPackages('android'), ...findAutolinkedPackages('ios')].map(({ name }) => name),
);

test('every package that Expo pins has the pinned version range', () => {
  const ranges = { ...dependencies, ...devDependencies };
  const pinnedNames = intersection(Object.keys(ranges), Object.keys(pinnedRanges));

  expect(pinnedNames).toContain('@shopify/react-native-skia');
  expect(pick(ranges, pinnedNames)).toEqual(pick(pinnedRanges, pinnedNames));
});

test('the only native dependencies that Expo does not pin are Unistyles and its runtime', () => {
  const unpinnedNames = Object.keys(dependencies).filter(
    (name) => name !== 'expo' && nativePackageNames.has(name) && !pinnedRanges[name],
  );

  expect(unpinnedNames).toEqual(['react-native-nitro-modules', 'react-native-unistyles']);
});

// npm installs an undeclared peer at its newest version, not at the one that Expo pins.
test('every native peer dependency is a direct dependency', () => {
  const nativePeerNames = Object.keys(dependencies)
    .flatMap(readRequiredPeers)
    .filter((name) => nativePackageNames.has(name) || name in pinnedRanges);

  expect(nativePeerNames).toContain('react-native-worklets');
  expect(nativePeerNames.filter((name) => !dependencies[name])).toEqual([]);
});

test.each(['expo-updates', 'expo-dev-client'])('%s is not linked', (name) => {
  expect(nativePackageNames).not.toContain(name);
});
