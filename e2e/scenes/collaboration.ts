import { ApiUser } from '../../dev/testing/ApiUser';
import { addConnection, enterCredentials, openTab, pressButton, signIn } from '../support/fixtures';
import { MIRA, TOMAS, waitForToastDismissal, type SceneFlow } from './SceneFlow';

const reassignment: SceneFlow = {
  name: 'reassignment',
  seed: 'minimal',
  async run({ page, server, recordScene }) {
    const tomas = await ApiUser.signIn(server.getUrl(), TOMAS);
    await tomas.startPurchaseRequest('Pallet wrap machine');
    await signIn(page, server.getUrl(), 'ben@harbor.example');
    await openTab(page, 'My workflows');
    await page.getByRole('radio', { name: 'Managed by me' }).click();
    await pressButton(page, /^Pallet wrap machine/);
    await pressButton(page, 'More actions');
    await recordScene('instance-owner-menu', 'Move the open task to someone else');
    await pressButton(page, 'Reassign');
    await pressButton(page, /^Jonas Weber/);
    await page.getByLabel('Reason').fill('Mira is travelling this week.');
    await recordScene('instance-reassign', 'Reassign this task?');
    await pressButton(page, 'Reassign');
    await page.getByText('Reassigned to Jonas Weber').first().waitFor();
    await waitForToastDismissal(page);
    await recordScene('instance-reassigned', /^Waiting for Jonas Weber/);
  },
};

/** Takes an incident report to its parallel step, where Jonas has approved and Mira has not. */
async function createPartlyApprovedIncident(serverUrl: string) {
  const tomas = await ApiUser.signIn(serverUrl, TOMAS);
  const { instanceId } = await tomas.startWorkflow('incident-report', {
    summary: 'Damaged dock door',
    category: 'Damaged equipment',
    occurredOn: '2027-01-08',
  });
  const omar = await ApiUser.signIn(serverUrl, 'omar@harbor.example');
  await omar.completeTask(instanceId, 'propose', { values: { action: 'Fit bollards on both sides.' } });
  const jonas = await ApiUser.signIn(serverUrl, 'jonas@harbor.example');
  await jonas.completeTask(instanceId, 'approve');
}

const parallelApproval: SceneFlow = {
  name: 'parallel approval with a fingerprint',
  seed: 'minimal',
  async run({ page, server, recordScene }) {
    await createPartlyApprovedIncident(server.getUrl());
    await page.goto('/?panel=hidden');
    await addConnection(page, server.getUrl());
    await enterCredentials(page, 'Sign in', MIRA);
    await pressButton(page, 'Only to confirm approvals');

    await pressButton(page, /^Damaged dock door/);
    await recordScene('task-parallel', '1 of 2 answered');
    await pressButton(page, 'Approve');
    await recordScene('task-reauthentication-biometric', 'Use fingerprint');
    await pressButton(page, 'Close');
    await pressButton(page, 'History');
    await recordScene('instance-parallel', /^Waiting for/);
  },
};

export const COLLABORATION_FLOWS = [reassignment, parallelApproval];
