import type { Locator, Page } from '@playwright/test';

import type { DevServer, Seed } from '../../dev/testing/DevServer';
import { expect, test } from '../support/fixtures';

export const MIRA = 'mira@harbor.example';
export const TOMAS = 'tomas@harbor.example';

interface FlowContext {
  page: Page;
  server: DevServer;
  /** Waits until `marker`, a text or a locator, is visible, then has the scene inspected. */
  recordScene: (name: string, marker: string | RegExp | Locator) => Promise<void>;
}

/** Navigates through related scenes on its own server and device. A scene is one screen in one state. */
export interface SceneFlow {
  name: string;
  seed: Seed;
  run: (context: FlowContext) => Promise<void>;
}

/** Resolves when the page has painted a resize, a theme change or a layout measurement. */
export async function waitForPaint(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let frameCount = 0; frameCount < 4; frameCount++) await new Promise(requestAnimationFrame);
  });
}

/** A toast covers the header, so a scene that is not about the toast waits until it has closed. */
export async function waitForToastDismissal(page: Page): Promise<void> {
  await expect(page.getByRole('alert')).toHaveCount(0);
}

/** Declares one test for each flow, which calls `inspectScene` at each of its scenes. */
export function defineSceneTests(
  flows: SceneFlow[],
  inspectScene: (page: Page, sceneName: string) => Promise<void>,
): void {
  for (const flow of flows) {
    test.describe(() => {
      test.use({ seed: flow.seed, contextOptions: { reducedMotion: 'reduce' } });

      test(flow.name, ({ page, server }) =>
        flow.run({
          page,
          server,
          async recordScene(name, marker) {
            const isText = typeof marker === 'string' || marker instanceof RegExp;
            const locator = isText ? page.getByText(marker) : marker;
            await expect(locator.filter({ visible: true }).first()).toBeVisible();
            await inspectScene(page, name);
          },
        }),
      );
    });
  }
}
