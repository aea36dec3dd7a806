import { act, screen } from '@testing-library/react-native';

import {
  buildDefinition,
  buildField,
  changeText,
  FormFixture,
  pressControl,
} from '../../dev/testing/FormFixture';
import { buildTaskDetail } from '../../dev/testing/workBuilders';
import type { WorkflowDefinition } from '../api/api.types';

const fixture = new FormFixture();

const TAG = buildField('Tag', 'scan');
const SCAN_RULE = { scanPattern: '^AS-\\d{6}$', scanFieldKey: 'tag' };
const INSPECTION = buildDefinition('Inspection', [TAG], SCAN_RULE);
const REPAIR = buildDefinition('Repair', [TAG], SCAN_RULE);

async function openScanner(definitions: WorkflowDefinition[]) {
  fixture.serveDefinitions(definitions);
  await fixture.device.signIn(fixture.server);
  await fixture.renderForm();
}

describe('matching workflows', () => {
  it('opens the one match with the code in its scan field, offline too', async () => {
    await openScanner([INSPECTION]);
    await fixture.setConnected(false);
    await fixture.showBarcode('AS-004512');
    expect(await screen.findByLabelText('Tag')).toHaveDisplayValue('AS-004512');
  });

  it('lets the user pick among several matches', async () => {
    await openScanner([INSPECTION, REPAIR]);
    await fixture.showBarcode('AS-004512');
    await pressControl('Repair');
    expect(await screen.findByLabelText('Tag')).toHaveDisplayValue('AS-004512');
    expect(screen.getByRole('heading', { name: 'Repair' })).toBeOnTheScreen();
  });

  it('does not count a workflow that the user may not start', async () => {
    await openScanner([{ ...INSPECTION, canStart: false }]);
    await fixture.showBarcode('AS-004512');
    expect(screen.getByText('No workflow for this code')).toBeOnTheScreen();
  });

  it('goes on scanning after a code without a match', async () => {
    await openScanner([INSPECTION]);
    await fixture.showBarcode('PO-00001');
    await fixture.showBarcode('AS-004512');
    expect(await screen.findByLabelText('Tag')).toHaveDisplayValue('AS-004512');
  });
});

describe('open work that holds the code', () => {
  it('warns above the new form of the user’s own task, offline too', async () => {
    const form = { fields: [TAG], paths: [] };
    fixture.serveTask(buildTaskDetail('1', { title: 'Forklift', form, values: { tag: 'AS-004512' } }));
    await openScanner([INSPECTION]);
    await fixture.setConnected(false);
    await fixture.showBarcode('AS-004512');
    await pressControl('Forklift, AI/2027/1 · Your task: Inspect');
    expect(await screen.findByText(/^Started by Tomas Lind/)).toBeOnTheScreen();
  });

  it('offers an active instance although no workflow starts from the code', async () => {
    const instance = {
      id: 'instance-7',
      title: 'Dock scanners',
      signature: 'PR/2027/0142',
      currentStep: 'Delivery',
    };
    fixture.server.setHandler('GET /instances', ({ params }) => ({
      body: {
        items: params.code === 'PO-00001' && params.status === 'Active' ? [instance] : [],
        nextCursor: null,
      },
    }));
    await openScanner([INSPECTION]);
    await fixture.showBarcode('PO-00001');
    expect(await screen.findByText('PR/2027/0142 · Delivery')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  it('reacts once to a code that stays in view', async () => {
    const playFeedback = jest.spyOn(fixture.services.haptics, 'playFeedback');
    await openScanner([]);
    await fixture.showBarcode('PO-00001');
    expect(playFeedback.mock.calls).toEqual([['error']]);
  });

  it('refuses a code over 4,096 characters', async () => {
    await openScanner([buildDefinition('Anything', [TAG], { ...SCAN_RULE, scanPattern: '.' })]);
    await fixture.showBarcode('7'.repeat(4097));
    expect(screen.getByText('This code is longer than 4,096 characters')).toBeOnTheScreen();
  });

  it('switches the torch', async () => {
    await openScanner([]);
    await pressControl('Turn torch on');
    expect(screen.getByRole('button', { name: 'Turn torch off' })).toBeOnTheScreen();
  });

  it('takes a typed code when the permission is denied', async () => {
    fixture.services.camera.faults.isPermissionDenied = true;
    await openScanner([INSPECTION]);
    await pressControl('Type the code');
    changeText('Code', ' AS-004512 ');
    await pressControl('Use this code');
    expect(await screen.findByLabelText('Tag')).toHaveDisplayValue('AS-004512');
  });

  it('starts when the user returns from granting the permission', async () => {
    const { camera, lifecycle } = fixture.services;
    camera.faults.isPermissionDenied = true;
    await openScanner([]);
    await pressControl('Open settings');
    camera.faults.isPermissionDenied = false;
    await act(async () => lifecycle.setState('active'));
    expect(screen.getByText('Hold the code inside the frame')).toBeOnTheScreen();
  });

  it('explains a camera that does not start', async () => {
    fixture.services.camera.faults.isUnavailable = true;
    await openScanner([]);
    expect(await screen.findByText('The camera didn’t start')).toBeOnTheScreen();
  });
});
