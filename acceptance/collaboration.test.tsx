import { screen, waitFor } from '@testing-library/react-native';

import { closeApp, fillInput, launchApp, openTab, pressButton } from './support/app';
import {
  arrangePurchaseRequest,
  chooseMenuAction,
  choosePill,
  openTrackedRequest,
  REQUEST_TITLE,
  setNetworkConnected,
} from './support/tracking';

const REQUEST_CARD = new RegExp(`^${REQUEST_TITLE}`);

async function launchAsInitiator() {
  const context = await arrangePurchaseRequest();
  const device = await context.launchAs('tomas');
  await openTrackedRequest();
  return { ...context, device };
}

async function launchAsOwner() {
  const context = await arrangePurchaseRequest();
  await context.launchAs('ben');
  await openTab('My workflows');
  await choosePill('Managed by me');
  await pressButton(REQUEST_CARD);
  return context;
}

async function launchAsApprover() {
  const context = await arrangePurchaseRequest();
  await context.launchAs('mira');
  await pressButton(REQUEST_CARD);
  return context;
}

describe('comments', () => {
  it('queues a comment offline and sends it when the network returns', async () => {
    const { device, getInstance } = await launchAsInitiator();
    await setNetworkConnected(device, false);
    await fillInput('Add a comment', 'Any news?');
    await pressButton('Send comment');
    expect(await screen.findByText('Queued')).toBeOnTheScreen();

    await setNetworkConnected(device, true);
    expect(await screen.findByText(/^Commented today/)).toBeOnTheScreen();
    expect((await getInstance()).comments).toMatchObject([{ text: 'Any news?' }]);
  });

  it('keeps unsent text when the user leaves and returns', async () => {
    await launchAsInitiator();
    await fillInput('Add a comment', 'Half a thought');
    await pressButton('Back');
    await openTrackedRequest();

    expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Half a thought');
  });

  it('keeps unsent text when the app is ended', async () => {
    const { device } = await launchAsInitiator();
    await fillInput('Add a comment', 'Half a thought');
    await closeApp(device);
    launchApp(device);
    await openTrackedRequest();

    expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Half a thought');
  });

  it('does not send a comment over the length limit', async () => {
    await launchAsInitiator();
    await fillInput('Add a comment', 'x'.repeat(4001));

    expect(screen.getByRole('alert')).toHaveTextContent(/4,?000/);
    expect(screen.getByRole('button', { name: 'Send comment' })).toBeDisabled();
  });
});

describe('the initiator', () => {
  it('withdraws a request only with a reason', async () => {
    const { getInstance } = await launchAsInitiator();
    await chooseMenuAction('Withdraw request');
    await pressButton('Yes, withdraw');
    expect(await screen.findByText('Enter a reason')).toBeOnTheScreen();

    await fillInput('Reason', 'Found spare ones');
    await pressButton('Yes, withdraw');
    expect(await screen.findByText('Manager approval · Withdrawn')).toBeOnTheScreen();
    expect((await getInstance()).history.at(-1)).toMatchObject({ comment: 'Found spare ones' });
  });

  it('keeps the reason when the withdrawal cannot be sent', async () => {
    const { device } = await launchAsInitiator();
    await chooseMenuAction('Withdraw request');
    await fillInput('Reason', 'Found spare ones');
    await setNetworkConnected(device, false);
    await pressButton('Yes, withdraw');

    expect(await screen.findByText(/^The server cannot be reached/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Found spare ones');
  });

  it('starts again with the earlier values', async () => {
    await launchAsInitiator();
    await chooseMenuAction('Start again from this');

    expect(await screen.findByLabelText(/^What do you need/)).toHaveDisplayValue(REQUEST_TITLE);
  });
});

describe('the owner group', () => {
  it('reassigns the open task', async () => {
    await launchAsOwner();
    await chooseMenuAction('Reassign');
    await pressButton(/^Jonas Weber/);
    await fillInput('Reason', 'Mira is travelling');
    await pressButton('Reassign');

    expect(await screen.findByText(/^Waiting for Jonas Weber/)).toBeOnTheScreen();
  });

  it('cancels the request', async () => {
    await launchAsOwner();
    await chooseMenuAction('Cancel request');
    await fillInput('Reason', 'Duplicate');
    await pressButton('Yes, cancel');

    expect(await screen.findByText('Manager approval · Cancelled')).toBeOnTheScreen();
  });
});

describe('a task’s overflow menu', () => {
  it('delegates the task with a note', async () => {
    const { getInstance } = await launchAsApprover();
    await chooseMenuAction('Delegate');
    await pressButton(/^Jonas Weber/);
    await fillInput('Note', 'Your budget');
    await pressButton('Delegate');

    expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
    expect((await getInstance()).history.at(-1)).toMatchObject({
      targetName: 'Jonas Weber',
      comment: 'Your budget',
    });
  });

  it('shows the refusal of a delegation to the initiator', async () => {
    const { getInstance } = await launchAsApprover();
    await chooseMenuAction('Delegate');
    await pressButton(/^Tomas Lind/);
    await fillInput('Note', 'Approve it yourself');
    await pressButton('Delegate');

    expect(await screen.findByRole('alert')).toHaveTextContent(/started the request/);
    expect((await getInstance()).assignees).toMatchObject([{ name: 'Mira Okafor' }]);
  });

  it('claims and releases a group task', async () => {
    const { mira, instanceId, launchAs, getInstance } = await arrangePurchaseRequest();
    await mira.completeTask(instanceId, 'approve');
    await launchAs('zoe');
    await pressButton(REQUEST_CARD);
    await chooseMenuAction('Claim');
    expect(await screen.findByText('You have claimed this task.')).toBeOnTheScreen();

    await chooseMenuAction('Release');
    await waitFor(async () => expect((await getInstance()).assignees[0]?.claimedBy).toBeUndefined());
  });
});
