import { screen, waitFor } from '@testing-library/react-native';

import { ApiUser } from '../dev/testing/ApiUser';
import { launchSignedIn, openTab, pressButton, startServer } from './support/app';
import { choosePill, setNetworkConnected } from './support/tracking';

const ROW_COUNT = 27;

/** Opens a report of requests for €1 to €27, of which the first is rejected. */
async function openPurchaseReport() {
  const serverUrl = (await startServer()).getUrl();
  const tomas = await ApiUser.signIn(serverUrl, 'tomas@harbor.example');
  const mira = await ApiUser.signIn(serverUrl, 'mira@harbor.example');
  for (let total = 1; total <= ROW_COUNT; total += 1) {
    const { instanceId } = await tomas.startPurchaseRequest(`Item ${total}`, total);
    if (total === 1) await mira.completeTask(instanceId, 'reject', { comment: 'No' });
  }
  const device = await launchSignedIn(serverUrl, 'zoe@harbor.example');
  await openTab('Reports');
  await pressButton(/^Purchases by cost centre/);
  await screen.findByText('1–25 of 27');
  return device;
}

const listItemNames = () => screen.getAllByText(/^Item \d+$/).map(({ props }) => props.children);

it('totals all rows, not only the page', async () => {
  await openPurchaseReport();

  expect(await screen.findByLabelText('By Cost centre. Warehouse: €378.00')).toBeOnTheScreen();
  expect(screen.getByText('€378.00')).toBeOnTheScreen();
});

it('shows the remaining rows on the next page', async () => {
  await openPurchaseReport();
  await pressButton('Next page');

  await waitFor(() => expect(listItemNames()).toEqual(['Item 2', 'Item 1']));
  expect(screen.getByRole('button', { name: 'Next page' })).toBeDisabled();
});

it('reverses the order on a second press of a column header', async () => {
  await openPurchaseReport();
  await pressButton('Sort by Total');
  await pressButton('Total, sorted descending');

  await waitFor(() => expect(listItemNames()[0]).toBe('Item 1'));
});

it('returns to the first page when a status is chosen', async () => {
  await openPurchaseReport();
  await pressButton('Next page');
  await choosePill('Rejected');

  await waitFor(() => expect(listItemNames()).toEqual(['Item 1']));
});

it('says when no row matches the dates', async () => {
  await openPurchaseReport();
  await pressButton('Dates: All time');
  await pressButton(/^From/);
  await pressButton('Next month');
  await pressButton(/^15 /);
  await pressButton('Done');
  await pressButton('Apply');

  expect(await screen.findByText('Nothing matches this filter.')).toBeOnTheScreen();
});

it('opens a row’s instance', async () => {
  await openPurchaseReport();
  await pressButton(/Item 27,/);

  expect(await screen.findByRole('heading', { name: 'Item 27' })).toBeOnTheScreen();
});

it('shares the filtered rows as CSV', async () => {
  const device = await openPurchaseReport();
  await choosePill('Rejected');
  await pressButton('Export');
  await pressButton('CSV file');

  await waitFor(() => expect(device.sharing.sharedFiles).toHaveLength(1));
  const csvText = Buffer.from(device.files.readBytes(device.sharing.sharedFiles[0]?.path ?? '')).toString();
  expect(csvText.match(/Item \d+/g)).toEqual(['Item 1']);
});

it('shares an Excel workbook under the report’s name', async () => {
  const device = await openPurchaseReport();
  await pressButton('Export');
  await pressButton('Excel workbook');

  await waitFor(() =>
    expect(device.sharing.sharedFiles).toMatchObject([
      { fileName: expect.stringMatching(/^Purchases by cost centre .*\.xlsx$/) },
    ]),
  );
});

it('offers the cached page again after an uncached page fails offline', async () => {
  await setNetworkConnected(await openPurchaseReport(), false);
  await pressButton('Next page');
  expect(await screen.findByText(/there is no saved copy/)).toBeOnTheScreen();

  await pressButton('Previous page');
  expect(await screen.findByText('Item 27')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline, last updated/)).toBeOnTheScreen();
});
