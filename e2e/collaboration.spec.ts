import type { Page } from '@playwright/test';

import { ApiUser } from '../dev/testing/ApiUser';
import { expect, pressButton, test } from './support/fixtures';

const TITLE = 'Pallet wrap machine';
const REQUEST_CARD = new RegExp(`^${TITLE}`);

async function chooseMenuAction(page: Page, name: string) {
  await pressButton(page, 'More actions');
  await pressButton(page, name);
}

async function openTrackedRequest(page: Page, filterName = 'All') {
  await page.getByRole('tab', { name: 'My workflows' }).click();
  await page.getByRole('radio', { name: filterName }).click();
  await pressButton(page, REQUEST_CARD);
}

test('the initiator sees a claim, a delegation and a comment as they happen', async ({
  server,
  openSignedIn,
}) => {
  const initiator = await ApiUser.signIn(server.getUrl(), 'tomas@harbor.example');
  const { instanceId } = await initiator.startPurchaseRequest(TITLE, 6000);
  await (await ApiUser.signIn(server.getUrl(), 'mira@harbor.example')).completeTask(instanceId, 'approve');
  const tomas = await openSignedIn('tomas@harbor.example');
  await openTrackedRequest(tomas);
  const zoe = await openSignedIn('zoe@harbor.example');
  await pressButton(zoe, REQUEST_CARD);

  await chooseMenuAction(zoe, 'Claim');
  await expect(tomas.getByText(/^Waiting for Zo.* \(finance\)/i)).toBeVisible();

  await pressButton(zoe, 'History');
  await zoe.getByLabel('Add a comment').fill('Is there a second quote?');
  await pressButton(zoe, 'Send comment');
  await expect(tomas.getByText('Is there a second quote?')).toBeVisible();

  await pressButton(zoe, 'Open my task');
  await chooseMenuAction(zoe, 'Delegate');
  await pressButton(zoe, /^Priya/);
  await zoe.getByLabel('Note', { exact: true }).fill('You know this supplier');
  await pressButton(zoe, 'Delegate');
  await expect(tomas.getByText('You know this supplier')).toBeVisible();
  await expect(tomas.getByText(/^Waiting for Priya/)).toBeVisible();
});

test('an owner reassigns a request, and its initiator withdraws it and starts again', async ({
  server,
  openSignedIn,
}) => {
  await (await ApiUser.signIn(server.getUrl(), 'tomas@harbor.example')).startPurchaseRequest(TITLE);
  const ben = await openSignedIn('ben@harbor.example');
  await openTrackedRequest(ben, 'Managed by me');
  await chooseMenuAction(ben, 'Reassign');
  await pressButton(ben, /^Jonas Weber/);
  await ben.getByLabel('Reason').fill('Mira is travelling');
  await pressButton(ben, 'Reassign');
  await expect(ben.getByText(/^Waiting for Jonas Weber/)).toBeVisible();

  const tomas = await openSignedIn('tomas@harbor.example');
  await openTrackedRequest(tomas);
  await chooseMenuAction(tomas, 'Withdraw request');
  await tomas.getByLabel('Reason').fill('Wrong model');
  await pressButton(tomas, 'Yes, withdraw');
  await expect(ben.getByText('Wrong model')).toBeVisible();

  await chooseMenuAction(tomas, 'Start again from this');
  await expect(tomas.getByLabel(/^What do you need/)).toHaveValue(TITLE);
});
