import { setUpNativeProject } from './support/native-project';
import { readProjectFile, readThemeColor } from './support/project-files';

const APP_DELEGATE = 'Coffee/AppDelegate.swift';
const ASSET_CATALOG = 'Coffee/Images.xcassets';
const INFO_PLIST = 'Coffee/Info.plist';

interface ColorSetEntry {
  appearances?: { value: string }[];
  color: { components: Record<'red' | 'green' | 'blue', string> };
}

const project = setUpNativeProject('ios');

function formatHexColor({ red, green, blue }: ColorSetEntry['color']['components']): string {
  const bytes = [red, green, blue].map((fraction) => Math.round(Number(fraction) * 255));
  return `#${Buffer.from(bytes).toString('hex').toUpperCase()}`;
}

describe('Info.plist', () => {
  test.each(['UsageDescription', 'UIBackgroundModes', 'UIFileSharingEnabled'])(
    'has no %s key',
    (key) => {
      expect(project.readText(INFO_PLIST)).not.toContain(key);
    },
  );

  test('registers the coffee:// scheme', () => {
    expect(project.readText(INFO_PLIST)).toMatch(
      /<key>CFBundleURLSchemes<\/key>\s*<array>\s*<string>coffee<\/string>/,
    );
  });

  test('allows only portrait', () => {
    expect(project.readText(INFO_PLIST).match(/(?<=>UIInterfaceOrientation)\w+/g)).toEqual([
      'Portrait',
      'PortraitUpsideDown',
    ]);
  });

  test("gives the root view the app's background colour", () => {
    const expectedArgb = parseInt(readThemeColor('background').light.replace('#', 'FF'), 16);

    expect(project.readText(INFO_PLIST)).toMatch(
      new RegExp(`<key>RCTRootViewBackgroundColor</key>\\s*<integer>${expectedArgb}<`),
    );
  });
});

describe('iCloud', () => {
  test('the app has no entitlement', () => {
    expect(project.readText('Coffee/Coffee.entitlements')).not.toContain('<key>');
  });

  test('Documents/SQLite is excluded from backup before React Native starts', () => {
    expect(project.readText(APP_DELEGATE)).toMatch(
      /didFinishLaunchingWithOptions.+\.documentDirectory.+"SQLite".+isExcludedFromBackup = true.+setResourceValues.+startReactNative/s,
    );
  });

  test("Documents/SQLite is expo-sqlite's default directory", () => {
    expect(readProjectFile('node_modules/expo-sqlite/ios/SQLiteModule.swift')).toContain(
      'documentDirectory?.appendingPathComponent("SQLite")',
    );
  });

  test('the driver opens the database in the default directory', () => {
    expect(readProjectFile('src/platform/sqlite-driver.ts')).toMatch(/openDatabaseAsync\(\w+\)/);
  });

  test('an incremental prebuild does not duplicate the exclusion', () => {
    project.runPrebuild('--no-clean');

    expect(project.readText(APP_DELEGATE).match(/isExcludedFromBackup/g)).toHaveLength(1);
  });
});

test("the splash screen has each theme's background colour", () => {
  const { colors }: { colors: ColorSetEntry[] } = JSON.parse(
    project.readText(`${ASSET_CATALOG}/SplashScreenBackground.colorset/Contents.json`),
  );

  const themeColors = colors.map(({ appearances, color }) => [
    appearances?.[0]?.value ?? 'light',
    formatHexColor(color.components),
  ]);
  expect(Object.fromEntries(themeColors)).toEqual(readThemeColor('background'));
});

test('the icon has a default and a dark variant', () => {
  const { images } = JSON.parse(
    project.readText(`${ASSET_CATALOG}/AppIcon.appiconset/Contents.json`),
  );

  expect(images).toMatchObject([
    { filename: expect.any(String) },
    { filename: expect.any(String), appearances: [{ value: 'dark' }] },
  ]);
});
