import type { Page } from '@playwright/test';

import { ApiUser } from '../dev/testing/ApiUser';
import type { InstanceDetail } from '../src/api/api.types';
import { expect, pressButton, setAirplaneMode, test } from './support/fixtures';

const TOMAS = 'tomas@harbor.example';

async function captureEverything(page: Page) {
  await pressButton(page, 'Scan Battery serial');
  await expect(page.getByText('Hold the code inside the frame')).toBeVisible();
  await page.evaluate(() => window.previewServices.camera.showBarcode('BT-20270110', 'code128'));

  await pressButton(page, 'Location, Use my location');

  await pressButton(page, 'Take a photo');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Use photo');

  await pressButton(page, 'Record a voice note');
  await expect(page.getByText('0:01')).toBeVisible();
  await pressButton(page, 'Stop recording');
  await pressButton(page, 'Keep');
  await expect(page.getByRole('button', { name: /^Play voice note/ })).toBeVisible();
}

test('a task that was never opened is answered offline and arrives once, complete, after a restart', async ({
  server,
  openSignedIn,
}) => {
  const tomas = await ApiUser.signIn(server.getUrl(), TOMAS);
  const mira = await ApiUser.signIn(server.getUrl(), 'mira@harbor.example');
  const { instanceId } = await tomas.startWorkflow('asset-inspection', {
    assetTag: 'AS-004512',
    condition: 'Good',
    hoursRun: 1284.5,
  });
  await mira.completeTask(instanceId, 'inspect-again', { comment: 'Please check the battery.' });
  const getInstance = async () => (await tomas.client.get<InstanceDetail>(`/instances/${instanceId}`)).data;

  const page = await openSignedIn(TOMAS);
  await expect(page.getByText('AS-004512')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await server.setFaults({ unreachable: true });
  await setAirplaneMode(page, true);

  await page.getByText('AS-004512').click();
  await captureEverything(page);
  await pressButton(page, 'Submit inspection');
  await expect(page.getByText('Queued. It will be sent automatically.')).toBeVisible();

  await server.setFaults({});
  await page.reload();
  await expect.poll(async () => (await getInstance()).currentStep).toBe('Supervisor review');

  const { values, attachments, history } = await getInstance();
  expect(values).toMatchObject({ batterySerial: 'BT-20270110', location: { lat: 51.949, lon: 4.1453 } });
  expect(attachments.map(({ kind }) => kind)).toEqual(['photo', 'voice']);
  expect(history.map(({ pathName }) => pathName)).toEqual([
    'Submit inspection',
    'Inspect again',
    'Submit inspection',
  ]);
});

test('a path that fails validation scrolls to the first error', async ({ openSignedIn }) => {
  const page = await openSignedIn(TOMAS);
  await page.setViewportSize({ width: 320, height: 480 });
  await page.getByRole('tab', { name: 'Start' }).click();
  await page.getByText('Asset inspection').click();
  await page.getByRole('button', { name: 'Add to Photos and notes' }).scrollIntoViewIfNeeded();
  const assetTag = page.getByRole('textbox', { name: 'Asset tag' });
  await expect(assetTag).not.toBeInViewport();

  await pressButton(page, 'Submit inspection');

  await expect(assetTag).toBeInViewport({ ratio: 1 });
});
