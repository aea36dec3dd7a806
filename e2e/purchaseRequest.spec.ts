import type { Page } from '@playwright/test';

import { enterCredentials, expect, pressButton, test } from './support/fixtures';

const SUBJECT = 'Pallet wrap machine';

async function openTask(page: Page, stepName: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`${SUBJECT}.*${stepName}`) }).click();
}

async function approveWithSignIn(page: Page, email: string): Promise<void> {
  await pressButton(page, 'Approve');
  await enterCredentials(page, 'Sign in again', email);
  await expect(page.getByText('You’re all caught up')).toBeVisible();
}

test('a purchase request of 6,000 passes all four steps and survives a server restart', async ({
  server,
  openSignedIn,
}) => {
  test.slow();
  const requester = await openSignedIn('tomas@harbor.example');
  await requester.getByRole('tab', { name: 'Start' }).click();
  await pressButton(requester, /^Purchase request/);
  await requester.getByLabel('What do you need?').fill(SUBJECT);
  await requester.getByRole('radio', { name: 'Warehouse' }).click();
  await requester.getByLabel('Total').fill('6,000');
  await pressButton(requester, 'Submit');

  const manager = await openSignedIn('mira@harbor.example');
  await openTask(manager, 'Manager approval');
  await approveWithSignIn(manager, 'mira@harbor.example');

  const accountant = await openSignedIn('zoe@harbor.example');
  await openTask(accountant, 'Finance check');
  await approveWithSignIn(accountant, 'zoe@harbor.example');

  const buyer = await openSignedIn('ben@harbor.example');
  await openTask(buyer, 'Place order');
  await buyer.getByRole('textbox', { name: 'Order number' }).fill('PO-10482');
  await pressButton(buyer, 'Mark as ordered');
  await expect(buyer.getByText('You’re all caught up')).toBeVisible();

  await server.restart();

  const otherDevice = await openSignedIn('tomas@harbor.example');
  await otherDevice.getByRole('tab', { name: 'My workflows' }).click();
  await expect(otherDevice.getByRole('button', { name: new RegExp(`${SUBJECT}.*Completed`) })).toBeVisible();
});
