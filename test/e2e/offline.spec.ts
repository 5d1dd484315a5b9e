import { rmSync } from 'node:fs';

import type { Page } from '@playwright/test';

import {
  test as appTest,
  answerQuestions,
  enterCustomDrink,
  expect,
  getButton,
  getField,
  getText,
  launchApp,
  openSetup,
  openTab,
  pressButton,
  setTime,
  startGuide,
} from './support/app';
import {
  startStaticHost,
  UPDATED_CHUNK_DIRECTORY,
  type StaticHost,
} from '../release/support/static-host';

// Installing downloads the whole app, and the ring compiles 8 MB of WebAssembly.
const LONG_TIMEOUT = { timeout: 45_000 };

const test = appTest.extend<{ host: StaticHost }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  host: async ({}, runTest, testInfo) => {
    const directory = testInfo.outputPath('host');
    const host = await startStaticHost(directory);
    await runTest(host);
    host.stop();
    rmSync(directory, { recursive: true });
  },
  baseURL: ({ host }, runTest) => runTest(host.origin),
  serviceWorkers: 'allow',
});

async function waitUntilControlled(page: Page) {
  const getState = () => page.evaluate(() => navigator.serviceWorker.controller?.state);
  await expect.poll(getState, LONG_TIMEOUT).toBe('activated');
}

/** Triggers the browser's update check, and waits until the new worker is installed and waiting. */
async function downloadUpdate(page: Page) {
  const registration = await page.evaluateHandle(() => navigator.serviceWorker.ready);
  await registration.evaluate((current) => current.update());
  const getState = () => registration.evaluate(({ waiting }) => waiting?.state);
  await expect.poll(getState, LONG_TIMEOUT).toBe('installed');
}

/** Records the URL of each sound that plays to its end. Audio elements are not in the DOM. */
function recordPlayedSounds(page: Page) {
  return page.evaluateHandle(() => {
    const urls: string[] = [];
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      this.addEventListener('ended', () => urls.push(this.src), { once: true });
      return play.call(this);
    };
    return urls;
  });
}

async function expectChimeAfterBloom(page: Page) {
  const playedSounds = await recordPlayedSounds(page);
  await setTime(page, '14:00:55');
  await expect(page.getByRole('heading', { name: 'First pour' })).toBeVisible();
  await expect.poll(() => playedSounds.jsonValue()).toEqual([expect.stringContaining('chime')]);
}

async function startPourOver(page: Page) {
  await openSetup(page, 'Pour over');
  await startGuide(page);
}

function getChartLabel(page: Page) {
  return page.getByRole('img', { name: /^Caffeine chart/ }).getByText('Now');
}

function getRing(page: Page) {
  return page.getByRole('timer').locator('canvas');
}

test.describe('offline after one visit', () => {
  test.beforeEach(async ({ context, host, page }) => {
    await launchApp(page);
    await waitUntilControlled(page);
    host.stop();
    await context.setOffline(true);
  });

  test('every tab works after a reload, the chart included', async ({ page }) => {
    await page.reload();

    await answerQuestions(page, 'Tired', 'Focus');
    await enterCustomDrink(page, 'Flask', '120');
    await pressButton(page, 'Save');
    await expect(getButton(page, 'Add drink')).toBeVisible();
    await expect(getChartLabel(page)).toBeVisible();
    await openSetup(page, 'Pour over');
    await expect(getField(page, 'Dose (g)')).toBeVisible();
    await openTab(page, 'Saved');
    await openTab(page, 'History');
    await expect(getText(page, /tired/i)).toBeVisible();
    await openTab(page, 'Settings');
    await expect(getButton(page, 'Export backup')).toBeVisible();
  });

  test('a deep link starts a brew with its ring and chime', async ({ page }) => {
    await page.goto('/brew/setup/pourover');
    await startGuide(page);

    await expect(getRing(page)).toBeVisible(LONG_TIMEOUT);
    await expectChimeAfterBloom(page);
  });

  test('the display font loads', async ({ page }) => {
    await page.reload();

    const fontStatuses = await page.evaluate(async () => {
      const fontFaces = await document.fonts.load('1em Fraunces-SemiBold');
      return fontFaces.map(({ status }) => status);
    });
    expect(fontStatuses).toEqual(['loaded']);
  });

  test('a Range request gets the partial response that Safari needs for audio', async ({
    page,
  }) => {
    const status = await page.evaluate(async () => {
      const response = await window.fetch('/manifest.json', { headers: { Range: 'bytes=0-1' } });
      return response.status;
    });

    expect(status).toBe(206);
  });
});

test.describe('an update', () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page);
    await waitUntilControlled(page);
  });

  test('does not interrupt a brew', async ({ host, page }) => {
    await startPourOver(page);
    let reloadCount = 0;
    page.on('load', () => reloadCount++);

    await host.deployUpdate();
    await downloadUpdate(page);

    // The first chime imports the audio chunk, which the host no longer has.
    await expectChimeAfterBloom(page);
    expect(reloadCount).toBe(0);
  });

  test('applies once the app has been closed', async ({ context, host, page }) => {
    await host.deployUpdate();
    const [newWorker] = await Promise.all([
      context.waitForEvent('serviceworker'),
      downloadUpdate(page),
    ]);

    await page.goto('about:blank');
    await expect.poll(() => newWorker.evaluate('registration.waiting === null')).toBe(true);
    await launchApp(page);

    await expect(page.locator('script[src]').first()).toHaveAttribute(
      'src',
      new RegExp(`^${UPDATED_CHUNK_DIRECTORY}`),
    );
  });
});

test('neither the page nor the worker sends a request to another origin', async ({
  context,
  host,
  page,
}) => {
  const origins = new Set<string>();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));

  await launchApp(page, '14:00', '/caffeine');
  await waitUntilControlled(page);
  await expect(getChartLabel(page)).toBeVisible();
  await startPourOver(page);
  await expect(getRing(page)).toBeVisible(LONG_TIMEOUT);

  expect([...origins]).toEqual([host.origin]);
});

test('Chromium finds the app installable', async ({ host, launchOptions, playwright }) => {
  // The default context is incognito, where no app can be installed.
  const context = await playwright.chromium.launchPersistentContext('', launchOptions);
  const page = await context.newPage();
  await page.goto(host.origin);
  const session = await context.newCDPSession(page);

  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  await context.close();

  expect(installabilityErrors).toEqual([]);
});
