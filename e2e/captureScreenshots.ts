// Writes screenshots/<variant>/<scene>.png. SCREENSHOT_VARIANTS is a regular expression that selects variants.
import type { Page } from '@playwright/test';

import { SCENE_FLOWS } from './scenes';
import { defineSceneTests, waitForPaint } from './scenes/SceneFlow';
import { test } from './support/fixtures';
import { scaleText } from './support/scaleText';

const VARIANTS = [
  { name: '390-light', width: 390, height: 844, colorScheme: 'light', fontScale: 1 },
  { name: '390-dark', width: 390, height: 844, colorScheme: 'dark', fontScale: 1 },
  { name: '320-dark', width: 320, height: 640, colorScheme: 'dark', fontScale: 1 },
  { name: '320-light', width: 320, height: 640, colorScheme: 'light', fontScale: 1 },
  { name: '320-large-text', width: 320, height: 640, colorScheme: 'light', fontScale: 2 },
  { name: '390-large-text', width: 390, height: 844, colorScheme: 'dark', fontScale: 2 },
  { name: '820-light', width: 820, height: 1180, colorScheme: 'light', fontScale: 1 },
  { name: '1180-light', width: 1180, height: 820, colorScheme: 'light', fontScale: 1 },
  { name: '1180-dark', width: 1180, height: 820, colorScheme: 'dark', fontScale: 1 },
] as const;

/** Chromium's PDF viewer draws in another process and emits no event when it has finished. */
const PDF_RENDER_DELAY_MS = 1500;

const variantPattern = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');

async function captureScene(page: Page, sceneName: string) {
  const initialViewport = page.viewportSize();
  for (const { name, width, height, colorScheme, fontScale } of VARIANTS) {
    if (!variantPattern.test(name)) continue;
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await page.evaluate((scale) => window.setReportedFontScale?.(scale), fontScale);
    await waitForPaint(page);
    if (fontScale !== 1) {
      await scaleText(page, fontScale);
      await waitForPaint(page);
    }
    if (await page.getByTitle('PDF pages').isVisible()) await page.waitForTimeout(PDF_RENDER_DELAY_MS);
    await page.screenshot({ path: `screenshots/${name}/${sceneName}.png` });
    await scaleText(page, 1);
  }
  await page.evaluate(() => window.setReportedFontScale?.(1));
  if (initialViewport) await page.setViewportSize(initialViewport);
  await waitForPaint(page);
}

test.describe.configure({ mode: 'parallel' });
defineSceneTests(SCENE_FLOWS, captureScene);
