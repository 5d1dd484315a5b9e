import { existsSync } from 'node:fs';

import { difference } from 'es-toolkit/array';
import { AndroidConfig, XML } from 'expo/config-plugins';

import { findAutolinkedPackages } from './support/autolinking';
import { setUpNativeProject } from './support/native-project';
import { findFiles, readProjectFile, readThemeColor } from './support/project-files';

const MAIN_MANIFEST = 'app/src/main/AndroidManifest.xml';
const RESOURCES = 'app/src/main/res';

// Both are granted at install time: one for the chime's audio mode, the other for haptics.
const REQUIRED_PERMISSIONS = ['MODIFY_AUDIO_SETTINGS', 'VIBRATE'];

const project = setUpNativeProject('android');

async function readPermissions(manifestPath: string) {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const elements = [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ];
  const permissions = { declared: [] as string[], removed: [] as string[] };
  for (const { $: attributes } of elements) {
    const name = attributes['android:name'].replace('android.permission.', '');
    permissions[attributes['tools:node'] === 'remove' ? 'removed' : 'declared'].push(name);
  }
  return permissions;
}

async function readLibraryPermissions(): Promise<string[]> {
  const manifestPaths = findAutolinkedPackages('android')
    .flatMap(({ directory }) => findFiles(directory, 'AndroidManifest.xml'))
    .filter((path) => readProjectFile(path).includes('uses-permission'));
  const permissions = await Promise.all(manifestPaths.map(readPermissions));
  return permissions.flatMap(({ declared }) => declared);
}

describe('permissions', () => {
  test('a release build declares only those for the chime and haptics', async () => {
    const { declared } = await readPermissions(project.getPath(MAIN_MANIFEST));

    expect(declared.sort()).toEqual(REQUIRED_PERMISSIONS);
  });

  test('a release build removes every other one that an autolinked library declares', async () => {
    const libraryPermissions = await readLibraryPermissions();
    const { removed } = await readPermissions(project.getPath(MAIN_MANIFEST));

    expect(libraryPermissions).toContain('INTERNET');
    expect(difference(libraryPermissions, [...removed, ...REQUIRED_PERMISSIONS])).toEqual([]);
  });

  // Gradle downloads ExoPlayer for expo-audio, so its manifest is not in node_modules to scan.
  test("a release build removes ExoPlayer's", async () => {
    const { removed } = await readPermissions(project.getPath(MAIN_MANIFEST));

    expect(removed).toEqual(expect.arrayContaining(['ACCESS_NETWORK_STATE', 'WAKE_LOCK']));
  });

  test('no release source set overrides the main manifest', () => {
    expect(existsSync(project.getPath('app/src/release'))).toBe(false);
  });

  test.each(['debug', 'debugOptimized'])('a %s build keeps INTERNET for Metro', (sourceSet) => {
    expect(project.readText(`app/src/${sourceSet}/AndroidManifest.xml`)).toContain(
      '<uses-permission android:name="android.permission.INTERNET" tools:node="replace"/>',
    );
  });
});

describe('backup', () => {
  test('is disabled', () => {
    expect(project.readText(MAIN_MANIFEST)).toContain('android:allowBackup="false"');
  });

  test('the manifest references the data extraction rules', () => {
    expect(project.readText(MAIN_MANIFEST)).toContain(
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes all app storage', async (section) => {
    const rules = await XML.parseXMLAsync(
      project.readText(`${RESOURCES}/xml/data_extraction_rules.xml`),
    );

    const domains = ['root', 'file', 'database', 'sharedpref', 'external'];
    expect(rules).toHaveProperty(
      ['data-extraction-rules', section],
      [{ exclude: domains.map((domain) => ({ $: { domain, path: '.' } })) }],
    );
  });
});

describe.each([
  { theme: 'light', valuesDirectory: 'values' },
  { theme: 'dark', valuesDirectory: 'values-night' },
] as const)('the $theme theme', ({ theme, valuesDirectory }) => {
  test.each([
    { resourceName: 'splashscreen_background', colorName: 'background' },
    { resourceName: 'activityBackground', colorName: 'background' },
    { resourceName: 'colorAccent', colorName: 'accent' },
  ] as const)("$resourceName is the app's $colorName colour", ({ resourceName, colorName }) => {
    expect(project.readText(`${RESOURCES}/${valuesDirectory}/colors.xml`)).toContain(
      `<color name="${resourceName}">${readThemeColor(colorName)[theme]}</color>`,
    );
  });
});

test.each(['background', 'foreground', 'monochrome'])('the icon has a %s layer', (layer) => {
  expect(project.readText(`${RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`)).toContain(
    `<${layer} android:drawable=`,
  );
});

test('the activity is locked to portrait', () => {
  expect(project.readText(MAIN_MANIFEST)).toContain('android:screenOrientation="portrait"');
});

test('the activity handles coffee:// links', () => {
  expect(project.readText(MAIN_MANIFEST)).toContain('<data android:scheme="coffee"/>');
});
