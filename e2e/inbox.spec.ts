import { enterCredentials, expect, pressButton, test } from './support/fixtures';

test.use({ seed: 'full' });

test('approves the tasks at one step with one sign-in', async ({ openSignedIn }) => {
  const page = await openSignedIn('mira@harbor.example');
  await pressButton(page, 'Select several tasks');
  await page.getByRole('checkbox', { name: /^Dock scanners/ }).click();
  await pressButton(page, 'Select all at this step');

  await pressButton(page, 'Approve');
  await enterCredentials(page, 'Sign in again', 'mira@harbor.example');
  await pressButton(page, 'Not now');

  await expect(page.getByText('4 of 4 done')).toBeVisible();
  await pressButton(page, 'Back to Inbox');
  await expect(page.getByRole('button', { name: /^Dock scanners/ })).toHaveCount(0);
});

test('keeps an open form when a tablet rotates', async ({ openSignedIn }) => {
  const page = await openSignedIn('mira@harbor.example');
  const taskCard = page.getByRole('button', { name: /^Dock scanners/ });
  await page.setViewportSize({ width: 1180, height: 820 });
  await expect(page.getByText('No task open')).toBeVisible();
  await taskCard.click();
  await page.getByLabel('Comment').fill('Within budget');

  await page.setViewportSize({ width: 820, height: 1180 });
  await expect(taskCard).toBeHidden();
  await expect(page.getByLabel('Comment')).toHaveValue('Within budget');

  await page.setViewportSize({ width: 1180, height: 820 });
  await expect(taskCard).toBeVisible();
  await expect(page.getByLabel('Comment')).toHaveValue('Within budget');
});
