import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PROJECT_ROOT } from './project-files';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins', 'public/fonts'];

/** Registers hooks that run `expo prebuild` in a temporary copy of the project, and delete it. */
export function setUpNativeProject(platform: 'android' | 'ios') {
  let directory: string;

  function runPrebuild(...flags: string[]): void {
    const args = [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', '-p', platform];
    execFileSync(process.execPath, [...args, ...flags], {
      cwd: directory,
      env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
      stdio: 'pipe',
    });
  }

  beforeAll(() => {
    directory = mkdtempSync(join(tmpdir(), 'coffee-prebuild-'));
    for (const path of PREBUILD_INPUTS) {
      cpSync(join(PROJECT_ROOT, path), join(directory, path), { recursive: true });
    }
    symlinkSync(join(PROJECT_ROOT, 'node_modules'), join(directory, 'node_modules'), 'junction');
    runPrebuild();
  });
  afterAll(() => rmSync(directory, { recursive: true }));

  const getPath = (path: string) => join(directory, platform, path);
  const readText = (path: string) => readFileSync(getPath(path), 'utf8');
  return { getPath, readText, runPrebuild };
}
