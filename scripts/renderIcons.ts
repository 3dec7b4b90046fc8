import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { findChromium } from './findChromium';

interface IconImage {
  outputPath: string;
  /** Width and height in pixels. */
  size: number;
  /** CSS background. Without it the image is transparent. */
  background?: string;
  /** Name of an SVG file in assets/icon. */
  foreground?: 'page' | 'monochrome';
  foregroundScale?: number;
  /** CSS filter for the foreground. */
  filter?: string;
  isRounded?: boolean;
}

function readSvgAsCssUrl(name: string): string {
  return `url(data:image/svg+xml;base64,${readFileSync(`assets/icon/${name}.svg`, 'base64')})`;
}

const BURGUNDY_BACKGROUND = readSvgAsCssUrl('background');
const DARK_FILTER = 'brightness(0.9) sepia(0.12)';
/** Keeps the page inside the central circle that every Android mask leaves visible. */
const SAFE_ZONE_SCALE = 0.66;

const IMAGES: IconImage[] = [
  { outputPath: 'assets/images/icon.png', size: 1024, background: BURGUNDY_BACKGROUND },
  { outputPath: 'assets/images/icon-dark.png', size: 1024, filter: DARK_FILTER },
  {
    outputPath: 'assets/images/icon-tinted.png',
    size: 1024,
    background: 'black',
    filter: 'grayscale(1)',
  },
  {
    outputPath: 'assets/images/icon-rounded.png',
    size: 288,
    background: BURGUNDY_BACKGROUND,
    isRounded: true,
  },
  {
    outputPath: 'assets/images/adaptive-foreground.png',
    size: 1024,
    foregroundScale: SAFE_ZONE_SCALE,
  },
  {
    outputPath: 'assets/images/adaptive-monochrome.png',
    size: 1024,
    foreground: 'monochrome',
    foregroundScale: SAFE_ZONE_SCALE,
  },
  { outputPath: 'assets/images/splash.png', size: 800 },
  { outputPath: 'assets/images/splash-dark.png', size: 800, filter: DARK_FILTER },
  {
    outputPath: 'dev/public/favicon.png',
    size: 64,
    background: BURGUNDY_BACKGROUND,
    foregroundScale: 1.15,
    isRounded: true,
  },
];

function createHtml({
  background = 'none',
  foreground = 'page',
  foregroundScale = 1,
  filter = 'none',
  isRounded = false,
}: IconImage): string {
  return `
    <div style="position: fixed; inset: 0; background: ${background}; border-radius: ${isRounded ? '22.5%' : '0'}">
      <div style="height: 100%; background: ${readSvgAsCssUrl(foreground)}; scale: ${foregroundScale}; filter: ${filter}"></div>
    </div>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const image of IMAGES) {
      await page.setViewportSize({ width: image.size, height: image.size });
      await page.setContent(createHtml(image));
      await page.screenshot({ path: image.outputPath, omitBackground: true });
      console.log(image.outputPath);
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
