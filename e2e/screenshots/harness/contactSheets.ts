import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Browser } from '@playwright/test';

import { findChromium } from '../../support/chromium';
import { OUTPUT_DIRECTORY, prepareDirectory } from './output';
import { VARIANTS } from './variants';

const SCREENSHOTS_PER_SHEET = 10;
const SHEET_WIDTH = 2_000;
const STYLE = `
  body { display: grid; grid-template-columns: repeat(5, 390px); gap: 8px; margin: 8px; background: #d5d8dc; }
  figure { margin: 0; }
  figcaption { font: bold 15px/24px sans-serif; white-space: nowrap; overflow: hidden; }
  img { display: block; }
  .screen { position: relative; width: fit-content; }
  .inset { position: absolute; left: 0; right: 0; display: grid; place-items: center; }
  .inset::after { content: ''; width: 32%; border-radius: 20px; }
  .top { top: 0; }
  .top::after { height: 60%; background: #000; }
  .bottom { bottom: 0; }
  .bottom::after { height: 15%; background: #888; }`;

/** Draws a camera cutout and a home indicator over the safe-area insets. */
function renderFigure(filePath: string): string {
  const { insets } = VARIANTS[filePath.endsWith('.small.png') ? 'small' : 'light'].device;
  return `<figure>
    <figcaption>${path.basename(filePath, '.png')}</figcaption>
    <div class="screen">
      <img src="data:image/png;base64,${readFileSync(filePath, 'base64')}">
      <div class="inset top" style="height: ${insets.top}px"></div>
      <div class="inset bottom" style="height: ${insets.bottom}px"></div>
    </div>
  </figure>`;
}

/** Returns the group's screenshots, including those of earlier runs, by capture name and then by creation time. */
function listScreenshots(groupName: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, groupName);
  const getCaptureName = (filePath: string) => path.basename(filePath).replace(/\..*/, '');
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.png'))
    .map((fileName) => path.join(directory, fileName))
    .sort(
      (first, second) =>
        getCaptureName(first).localeCompare(getCaptureName(second)) ||
        statSync(first).mtimeMs - statSync(second).mtimeMs,
    );
}

async function writeGroupSheets(browser: Browser, groupName: string): Promise<void> {
  const screenshots = listScreenshots(groupName);
  const directory = prepareDirectory('sheets', groupName);
  const page = await browser.newPage({ viewport: { width: SHEET_WIDTH, height: 600 } });
  for (let sheetIndex = 0; sheetIndex * SCREENSHOTS_PER_SHEET < screenshots.length; sheetIndex++) {
    const offset = sheetIndex * SCREENSHOTS_PER_SHEET;
    const figures = screenshots.slice(offset, offset + SCREENSHOTS_PER_SHEET).map(renderFigure);
    await page.setContent(`<!doctype html><style>${STYLE}</style>${figures.join('')}`);
    const fileName = `${groupName}.${String(sheetIndex + 1).padStart(2, '0')}.jpg`;
    await page.screenshot({ path: path.join(directory, fileName), fullPage: true, quality: 92 });
  }
  await page.close();
}

export async function writeContactSheets(groupNames: string[]): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  await Promise.all(groupNames.map((name) => writeGroupSheets(browser, name)));
  await browser.close();
}
