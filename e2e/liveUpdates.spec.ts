import { expect, pressButton, test } from './support/fixtures';

test("one user's submission appears in the other's Inbox without a refresh", async ({ openSignedIn }) => {
  const mira = await openSignedIn('mira@harbor.example');
  await expect(mira.getByText('You’re all caught up')).toBeVisible();
  const tomas = await openSignedIn('tomas@harbor.example');

  await tomas.getByRole('tab', { name: 'Start' }).click();
  await pressButton(tomas, /^Purchase request/);
  await tomas.getByLabel(/^What do you need/).fill('Dock scanners for bay 4');
  await tomas.getByRole('radio', { name: 'Warehouse' }).click();
  await tomas.getByLabel(/^Total/).fill('1200');
  await pressButton(tomas, 'Submit');

  await expect(mira.getByText('Dock scanners for bay 4')).toBeVisible();
  await expect(mira.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
});
