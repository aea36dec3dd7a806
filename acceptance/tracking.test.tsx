import { screen, waitFor } from '@testing-library/react-native';

import { closeApp, fillInput, launchApp, openTab, pressButton } from './support/app';
import {
  arrangePurchaseRequest,
  choosePill,
  openTrackedRequest,
  REQUEST_TITLE,
  setNetworkConnected,
} from './support/tracking';

const SEARCH_LABEL = 'Search by title, number or code';

async function launchWithTwoRequests(userName = 'tomas', scopeLabel = 'Involving me') {
  const { tomas, mira, launchAs } = await arrangePurchaseRequest();
  const { instanceId } = await tomas.startPurchaseRequest('Standing desks');
  await mira.completeTask(instanceId, 'reject', { comment: 'Not this year' });
  const device = await launchAs(userName);
  await openTab('My workflows');
  await choosePill(scopeLabel);
  await screen.findByText('Standing desks');
  return device;
}

async function expectOnlyTitle(expectedTitle: string) {
  await waitFor(() => {
    const cards = screen.getAllByText(new RegExp(`^(${REQUEST_TITLE}|Standing desks)$`));
    expect(cards.map(({ props }) => props.children)).toEqual([expectedTitle]);
  });
}

describe('My workflows', () => {
  it('says who holds each request, or how it ended', async () => {
    await launchWithTwoRequests();

    expect(screen.getByText('Manager approval · with Mira Okafor')).toBeOnTheScreen();
    expect(screen.getByText('Rejected by Mira Okafor · today')).toBeOnTheScreen();
  });

  it('filters by status', async () => {
    await launchWithTwoRequests();
    await choosePill('Rejected');

    await expectOnlyTitle('Standing desks');
  });

  it.each([
    ['online', true],
    ['offline', false],
  ])('filters an owner’s requests by status %s', async (_state, isConnected) => {
    await setNetworkConnected(await launchWithTwoRequests('ben', 'Managed by me'), isConnected);
    await choosePill('Active');

    await expectOnlyTitle(REQUEST_TITLE);
  });

  it.each([
    ['online', true],
    ['offline', false],
  ])('searches %s without regard to case or accents', async (_state, isConnected) => {
    await setNetworkConnected(await launchWithTwoRequests(), isConnected);
    await fillInput(SEARCH_LABEL, 'CAFE');

    await expectOnlyTitle(REQUEST_TITLE);
  });
});

describe('Instance detail', () => {
  it('shows each step with its actor, comment, confirmation and changed values', async () => {
    const { mira, instanceId, signInAs, launchAs } = await arrangePurchaseRequest();
    await mira.completeTask(instanceId, 'approve', { comment: 'Take the warranty' });
    await (await signInAs('zoe')).completeTask(instanceId, 'approve', { values: { costCentre: 'Office' } });
    await launchAs('tomas');
    await openTrackedRequest();

    expect(screen.getByText('Manager approval · Approve')).toBeOnTheScreen();
    expect(screen.getByText(/^Mira Okafor · today/)).toBeOnTheScreen();
    expect(screen.getByText('Take the warranty')).toBeOnTheScreen();
    // ApiUser confirms every submission, including the first.
    expect(screen.getAllByText('Identity confirmed with biometrics')).toHaveLength(3);
    expect(screen.getByText('Cost centre: Warehouse → Office')).toBeOnTheScreen();
  });

  it('follows another user’s decision without a refresh', async () => {
    const { mira, instanceId, launchAs } = await arrangePurchaseRequest();
    await launchAs('tomas');
    await openTrackedRequest();
    await mira.completeTask(instanceId, 'approve');

    expect(await screen.findByText(/^Waiting for Finance since today/)).toBeOnTheScreen();
  });

  it('marks the route taken and the current step in the diagram', async () => {
    await (await arrangePurchaseRequest()).launchAs('tomas');
    await openTrackedRequest();
    await choosePill('Diagram');

    expect(screen.getByLabelText('Request, done')).toBeOnTheScreen();
    expect(screen.getByLabelText('Manager approval, current step')).toBeOnTheScreen();
    expect(screen.getByLabelText('Place order, not reached')).toBeOnTheScreen();
  });

  it('shows the cached values after an offline restart', async () => {
    const device = await (await arrangePurchaseRequest()).launchAs('tomas');
    await openTrackedRequest();
    await closeApp(device);
    device.network.setConnected(false);
    launchApp(device);
    await openTrackedRequest();
    await choosePill('Details');

    expect(screen.getByText('€6,000.00')).toBeOnTheScreen();
    expect(screen.getByText(/^Offline, last updated \d\d:\d\d$/)).toBeOnTheScreen();
  });

  it('returns to the open form from a task’s history', async () => {
    await (await arrangePurchaseRequest()).launchAs('mira');
    await pressButton(new RegExp(`^${REQUEST_TITLE}`));
    await fillInput(/^Comment/, 'Looks fine');
    await pressButton('History');
    await pressButton('Open my task');

    expect(await screen.findByLabelText(/^Comment/)).toHaveDisplayValue('Looks fine');
    expect(screen.queryByText('Open my task', { includeHiddenElements: true })).toBeNull();
  });

  it('shares a link that opens the request', async () => {
    const { server, instanceId, signature, launchAs } = await arrangePurchaseRequest();
    const device = await launchAs('tomas');
    await openTrackedRequest();
    await pressButton('Share request');

    expect(device.sharing.sharedTexts).toEqual([
      `${signature}: ${REQUEST_TITLE}\n${server.getUrl()}/open?instanceId=${instanceId}`,
    ]);
  });
});
