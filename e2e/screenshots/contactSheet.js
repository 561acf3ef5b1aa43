import fs from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { getLaunchOptions } from '../support/config.js';

const MAX_COLUMN_COUNT = 6;

function renderFigure(screenshotPath) {
  return `<figure style="margin: 0">
    <figcaption style="padding-bottom: 6px">${path.basename(screenshotPath, '.png')}</figcaption>
    <img src="data:image/png;base64,${fs.readFileSync(screenshotPath, 'base64')}">
  </figure>`;
}

/** Writes one PNG that shows the screenshots in a labelled grid. */
export async function writeContactSheet(screenshotPaths, sheetPath) {
  const columnCount = Math.min(screenshotPaths.length, MAX_COLUMN_COUNT);
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  await page.setContent(`
    <main style="display: inline-grid; grid-template-columns: repeat(${columnCount}, auto);
      gap: 12px; padding: 12px; background: #555; color: #fff; font: 16px sans-serif">
      ${screenshotPaths.map(renderFigure).join('')}
    </main>`);
  await page.getByRole('main').screenshot({ path: sheetPath });
  await browser.close();
}
