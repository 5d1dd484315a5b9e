// Renders every icon and the splash image from the SVG files in assets/icon.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { getLaunchOptions } from '../test/e2e/support/browser';

interface IconTarget {
  path: string;
  sizePx: number;
  /** The cup's diameter as a fraction of `sizePx`. */
  scale: number;
  /** Transparent when omitted. */
  background?: 'square' | 'rounded';
  source?: 'cup' | 'cup-monochrome';
}

// Masks may cut anything outside a centred circle: 66/108 of the image on Android, 80% on the web.
const ADAPTIVE_SCALE = 0.56;
const MASKABLE_SCALE = 0.76;

const TARGETS: IconTarget[] = [
  { path: 'assets/images/icon.png', sizePx: 1024, scale: 0.88, background: 'square' },
  { path: 'assets/images/icon-dark.png', sizePx: 1024, scale: 0.88 },
  { path: 'assets/images/adaptive-foreground.png', sizePx: 1024, scale: ADAPTIVE_SCALE },
  {
    path: 'assets/images/adaptive-monochrome.png',
    sizePx: 1024,
    scale: ADAPTIVE_SCALE,
    source: 'cup-monochrome',
  },
  { path: 'assets/images/splash.png', sizePx: 1024, scale: 1 },
  { path: 'public/icons/favicon.png', sizePx: 64, scale: 1, background: 'rounded' },
  { path: 'public/icons/apple-touch.png', sizePx: 180, scale: 0.88, background: 'square' },
  { path: 'public/icons/icon-192.png', sizePx: 192, scale: 0.88, background: 'rounded' },
  { path: 'public/icons/icon-512.png', sizePx: 512, scale: 0.88, background: 'rounded' },
  { path: 'public/icons/maskable.png', sizePx: 512, scale: MASKABLE_SCALE, background: 'square' },
];

function createLayer(sourceName: string, style: string): string {
  const svg = readFileSync(`assets/icon/${sourceName}.svg`, 'utf8');
  return `<div style="position: fixed; inset: 0; overflow: hidden; ${style}">${svg}</div>`;
}

function createIconHtml({ background, scale, source = 'cup' }: IconTarget): string {
  const cupLayer = createLayer(source, `scale: ${scale}`);
  if (!background) return cupLayer;
  const radius = background === 'rounded' ? '22%' : '0';
  return createLayer('background', `border-radius: ${radius}`) + cupLayer;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const target of TARGETS) {
      await page.setViewportSize({ width: target.sizePx, height: target.sizePx });
      await page.setContent(createIconHtml(target));
      await page.screenshot({ path: target.path, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
