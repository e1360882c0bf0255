import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { findChromium } from '../find-chromium';
import { PROJECT_ROOT } from './project';

const ASSETS_DIRECTORY = path.join(PROJECT_ROOT, 'assets');

/** `className` selects a variant in the style sheet of assets/icon.svg. `size` is in pixels. */
const IMAGES = [
  { fileName: 'icon.png', className: '', size: 1024 },
  { fileName: 'icon-dark.png', className: 'dark', size: 1024 },
  { fileName: 'icon-tinted.png', className: 'tinted', size: 1024 },
  { fileName: 'adaptive-foreground.png', className: 'adaptive', size: 1024 },
  { fileName: 'adaptive-monochrome.png', className: 'adaptive monochrome', size: 1024 },
  { fileName: 'splash-light.png', className: 'light', size: 1024 },
  { fileName: 'splash-dark.png', className: 'dark', size: 1024 },
  { fileName: 'favicon.png', className: 'rounded', size: 96 },
];

async function renderIcons(): Promise<void> {
  const svgSource = readFileSync(path.join(ASSETS_DIRECTORY, 'icon.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  await page.setContent(`<body style="margin: 0">${svgSource}</body>`);

  for (const { fileName, className, size } of IMAGES) {
    const outputPath = path.join(ASSETS_DIRECTORY, 'images', fileName);
    await page.setViewportSize({ width: size, height: size });
    await page.locator('svg').evaluate((svg, value) => svg.setAttribute('class', value), className);
    // Chromium writes no alpha channel for an opaque image, as the App Store requires of icon.png.
    await page.screenshot({ path: outputPath, omitBackground: true });
    console.log(path.relative(PROJECT_ROOT, outputPath));
  }
  await browser.close();
}

void renderIcons();
