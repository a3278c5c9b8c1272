// Renders the SVG sources in this directory to the PNG files that app.config.ts names.
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const SIZE_PX = 1024;
// Android shows the central 72 dp of a 108 dp adaptive icon layer.
const ADAPTIVE_SCALE = 72 / 108;

const LAYERS_BY_OUTPUT = {
  'icon.png': [{ file: 'background.svg' }, { file: 'mark.svg' }],
  'adaptive-icon-background.png': [{ file: 'background.svg' }],
  'adaptive-icon-foreground.png': [{ file: 'mark.svg', scale: ADAPTIVE_SCALE }],
  'adaptive-icon-monochrome.png': [{ file: 'mark-monochrome.svg', scale: ADAPTIVE_SCALE }],
  'splash-icon.png': [{ file: 'mark.svg' }],
};

function renderLayer({ file, scale = 1 }) {
  const svg = readFileSync(path.join(import.meta.dirname, file), 'utf8');
  return `<div style="position: fixed; inset: 0; scale: ${scale}">${svg}</div>`;
}

const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
});
const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
for (const [outputFile, layers] of Object.entries(LAYERS_BY_OUTPUT)) {
  await page.setContent(layers.map(renderLayer).join(''));
  await page.screenshot({
    path: path.join(import.meta.dirname, '..', outputFile),
    omitBackground: true,
  });
}
await browser.close();
