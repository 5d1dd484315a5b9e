import { readProjectFile } from './support/project-files';
import { expo as appConfig } from '../../app.json';
import { build as buildProfiles } from '../../eas.json';

test('iOS and Android share one identifier that both stores accept', () => {
  expect(appConfig.android.package).toMatch(/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/);
  expect(appConfig.ios.bundleIdentifier).toBe(appConfig.android.package);
});

test('EAS has a development, a preview and a production profile', () => {
  expect(Object.keys(buildProfiles)).toEqual(['development', 'preview', 'production']);
});

// A debug build declares INTERNET.
test('only the development profile makes a debug build', () => {
  const debugProfileNames = Object.entries(buildProfiles)
    .filter(([, profile]) => /Debug|developmentClient/.test(JSON.stringify(profile)))
    .map(([name]) => name);

  expect(debugProfileNames).toEqual(['development']);
});

test.each(['/android/', '/ios/'])('Git ignores the generated %s directory', (pattern) => {
  expect(readProjectFile('.gitignore').split('\n')).toContain(pattern);
});
