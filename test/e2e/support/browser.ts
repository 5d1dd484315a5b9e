import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome', 'chrome.exe'];

export const PHONE_CONTEXT = {
  locale: 'en-GB',
  timezoneId: 'Europe/London',
  viewport: { width: 390, height: 844 },
  // Tests of the service worker allow it again.
  serviceWorkers: 'block',
} as const;

function findChromium() {
  const candidates = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  return executablePath;
}

export function getLaunchOptions() {
  // SwiftShader gives Skia a WebGL context on a machine without a GPU.
  return {
    executablePath: findChromium(),
    args: ['--disable-quic', '--enable-unsafe-swiftshader'],
  };
}
