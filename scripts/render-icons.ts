import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from './find-chromium';

const ASSETS_DIRECTORY = path.resolve(__dirname, '../assets');

interface IconVariant {
  fileName: string;
  pixelSize: number;
  /** The mark's diameter as a fraction of `pixelSize`. */
  markScale: number;
  background?: string;
  colors: { ring: string; track: string; nib: string };
}

const ON_DARK = { ring: '#FFB224', track: '#2F2F35', nib: '#FAFAFA' };
const ON_LIGHT = { ring: '#CF7005', track: '#E4E4E7', nib: '#18181B' };
/** Android reads only the alpha channel of these variants. */
const ALPHA_ONLY = { ring: '#FFFFFF', track: '#FFFFFF4D', nib: '#FFFFFF' };

/** An adaptive icon shows the central 72 of its 108 dp, and its safe zone is 66 dp (0.61). */
const ADAPTIVE_MARK_SCALE = 0.5;

const VARIANTS: readonly IconVariant[] = [
  { fileName: 'icon.png', pixelSize: 1024, markScale: 0.74, background: '#131316', colors: ON_DARK },
  {
    fileName: 'adaptive-icon-foreground.png',
    pixelSize: 1024,
    markScale: ADAPTIVE_MARK_SCALE,
    colors: ON_DARK,
  },
  {
    fileName: 'adaptive-icon-monochrome.png',
    pixelSize: 1024,
    markScale: ADAPTIVE_MARK_SCALE,
    colors: ALPHA_ONLY,
  },
  { fileName: 'splash-icon.png', pixelSize: 1024, markScale: 0.9, colors: ON_LIGHT },
  { fileName: 'splash-icon-dark.png', pixelSize: 1024, markScale: 0.9, colors: ON_DARK },
  { fileName: 'notification-icon.png', pixelSize: 96, markScale: 0.92, colors: ALPHA_ONLY },
];

function buildIconHtml(markSvg: string, { markScale, background = 'none', colors }: IconVariant): string {
  return `<style>
    body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background} }
    svg { width: ${markScale * 100}vw; --ring: ${colors.ring}; --track: ${colors.track}; --nib: ${colors.nib} }
  </style>${markSvg}`;
}

async function renderIcons(): Promise<void> {
  const markSvg = await readFile(path.join(ASSETS_DIRECTORY, 'source/mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const variant of VARIANTS) {
      await page.setViewportSize({ width: variant.pixelSize, height: variant.pixelSize });
      await page.setContent(buildIconHtml(markSvg, variant));
      await page.screenshot({
        path: path.join(ASSETS_DIRECTORY, variant.fileName),
        omitBackground: variant.background === undefined,
      });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
