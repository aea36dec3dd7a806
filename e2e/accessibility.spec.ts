import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { SCENE_FLOWS } from './scenes';
import { defineSceneTests, waitForPaint } from './scenes/SceneFlow';
import { expect, test } from './support/fixtures';

async function listSevereViolations(builder: AxeBuilder): Promise<string[]> {
  // Legacy mode runs in the page itself; the default opens a second page for each analysis.
  const { violations } = await builder.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

async function checkScene(page: Page, sceneName: string) {
  await page.emulateMedia({ colorScheme: 'dark' });
  await waitForPaint(page);
  // The themes differ only in colour, so the structural rules run once.
  const colorRules = new AxeBuilder({ page }).withRules(['color-contrast', 'link-in-text-block']);
  expect.soft(await listSevereViolations(colorRules), `${sceneName}, dark`).toEqual([]);

  await page.emulateMedia({ colorScheme: 'light' });
  await waitForPaint(page);
  expect.soft(await listSevereViolations(new AxeBuilder({ page })), `${sceneName}, light`).toEqual([]);
}

test.describe('axe finds no serious or critical violation', () => {
  test.describe.configure({ mode: 'parallel', timeout: 240_000 });
  defineSceneTests(SCENE_FLOWS, checkScene);
});
