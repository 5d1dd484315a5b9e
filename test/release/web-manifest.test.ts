import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { PROJECT_ROOT, readProjectFile, readThemeColor } from './support/project-files';
import manifest from '../../public/manifest.json';

const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

const html = readProjectFile('public/index.html');
const background = readThemeColor('background');

test.each(manifest.icons)('$src has its declared size', ({ src, sizes }) => {
  const png = readFileSync(join(PROJECT_ROOT, 'public', src));

  expect(`${png.readUInt32BE(PNG_WIDTH_OFFSET)}x${png.readUInt32BE(PNG_HEIGHT_OFFSET)}`).toBe(
    sizes,
  );
});

test("the manifest's colours are the app's background colour", () => {
  expect(manifest).toMatchObject({
    background_color: background.light,
    theme_color: background.light,
  });
});

test.each(Object.entries(background))('the page declares the %s theme colour', (theme, color) => {
  expect(html).toContain(
    `<meta name="theme-color" content="${color}" media="(prefers-color-scheme: ${theme})" />`,
  );
});

test("the dev server's page registers no service worker", () => {
  expect(html).not.toContain('serviceWorker');
});
