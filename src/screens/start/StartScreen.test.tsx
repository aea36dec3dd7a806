import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderTabScreen } from '../../../dev/testing/renderTabScreen';
import { StubServer } from '../../../dev/testing/StubServer';
import { TestDevice } from '../../../dev/testing/TestDevice';
import { saveTestDraft } from '../../../dev/testing/workBuilders';
import type { WorkflowDefinition } from '../../api/api.types';

configure({ asyncUtilTimeout: 15_000 });

const DEFINITIONS: WorkflowDefinition[] = [
  { id: 'inspection', version: 1, name: 'Asset inspection', applicationName: 'Operations', canStart: true },
  { id: 'expense', version: 1, name: 'Expense claim', applicationName: 'Finance', canStart: true },
  { id: 'payroll', version: 1, name: 'Payroll change', applicationName: 'People', canStart: false },
];

let device: TestDevice;

const pressButton = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));

async function signIn(items = DEFINITIONS) {
  const server = new StubServer();
  server.setHandler('GET /definitions', () => ({ body: { items, nextCursor: null } }));
  device = await TestDevice.start();
  await device.signIn(server);
}

async function openStart(items = DEFINITIONS) {
  await signIn(items);
  renderTabScreen(device, 'Start');
  await screen.findByRole('heading', { name: 'Start' });
}

async function saveDraft() {
  await act(async () => void saveTestDraft(device.account, { id: 'draft-1', definitionId: 'inspection' }));
}

afterEach(async () => {
  await device.stop();
});

it('lists the applications that have a startable workflow, in alphabetical order', async () => {
  await openStart();

  const headings = await screen.findAllByRole('heading', { name: /Finance|Operations|People/ });

  expect(headings.map((heading) => heading.props.children)).toEqual(['Finance', 'Operations']);
});

it('opens an empty form for a workflow', async () => {
  await openStart();

  await pressButton('Expense claim');

  expect(await screen.findByText('{"definitionId":"expense"}')).toBeOnTheScreen();
});

it('narrows the workflows to a search', async () => {
  await openStart();

  fireEvent.changeText(screen.getByLabelText('Search workflows'), 'EXPENSE');

  expect(await screen.findByText('Expense claim')).toBeOnTheScreen();
  expect(screen.queryByText('Asset inspection')).toBeNull();
});

it('explains that the user may start nothing', async () => {
  await openStart([]);

  expect(await screen.findByText('No workflows to start')).toBeOnTheScreen();
});

it('shows the time of the last sync when it is first opened offline', async () => {
  await signIn();
  device.services.network.setConnected(false);

  renderTabScreen(device, 'Start');

  expect(await screen.findByText(/^Offline, last updated \d/)).toBeOnTheScreen();
});

it('reopens a draft', async () => {
  await openStart();
  await saveDraft();

  await pressButton(/^Draft: Forklift/);

  expect(await screen.findByText('{"definitionId":"inspection","draftId":"draft-1"}')).toBeOnTheScreen();
});

it('discards a draft only after a confirmation', async () => {
  await openStart();
  await saveDraft();

  await pressButton(/^Discard draft: Forklift/);
  expect(device.account.drafts.get('draft-1')).toBeDefined();
  await pressButton('Discard draft');

  await waitFor(() => expect(device.account.drafts.get('draft-1')).toBeUndefined());
});
