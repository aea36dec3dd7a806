import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createProblem, type StubReply, StubServer } from '../../dev/testing/StubServer';
import { SubmissionLedger } from '../../dev/testing/SubmissionLedger';
import { TestDevice } from '../../dev/testing/TestDevice';
import { attachTestPhoto, saveTestDraft, submitTestDraft } from '../../dev/testing/workBuilders';
import { SyncBanners } from '../components/sync/SyncBanners';
import { ReauthenticationContext } from '../hooks/useReauthentication';
import type { AppScreenProps } from '../navigation/types';
import { OutboxScreen } from './OutboxScreen';

const navigation = { navigate: jest.fn(), goBack: jest.fn() };
const confirmIdentity = jest.fn(async () => 'fresh-token');

let device: TestDevice;
let server: StubServer;
let ledger: SubmissionLedger;
let draftId: string;

beforeEach(async () => {
  server = new StubServer();
  ledger = new SubmissionLedger(server);
  device = await TestDevice.start();
  draftId = saveTestDraft(await device.signIn(server));
});
afterEach(() => act(() => device.stop()));

function renderOutbox() {
  const props = { navigation } as unknown as AppScreenProps<'Outbox'>;
  render(
    <ReauthenticationContext value={confirmIdentity}>
      <OutboxScreen {...props} />
    </ReauthenticationContext>,
    { wrapper: device.Providers },
  );
}

async function renderAfterReply(reply: StubReply) {
  ledger.findRefusal = ({ reauthToken }) => (reauthToken ? undefined : reply);
  const item = await submitTestDraft(device.account, draftId);
  renderOutbox();
  return item;
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

it('explains an empty outbox', async () => {
  renderOutbox();

  expect(await screen.findByText('Nothing waiting to send')).toBeOnTheScreen();
});

it('counts down to the next try', async () => {
  await renderAfterReply({ status: 503 });

  expect(await screen.findByText(/^Next try in \d seconds?$/)).toBeOnTheScreen();
});

it('says why the last try failed', async () => {
  await renderAfterReply({ status: 503 });

  expect(await screen.findByText(/^The server had a problem/)).toBeOnTheScreen();
});

it('shows the progress of uploads', async () => {
  await attachTestPhoto(device.account, draftId);
  const stalledPhoto = await attachTestPhoto(device.account, draftId);
  let finishUpload = (_reply: StubReply) => {};
  server.intercept = (request, respond) => {
    if (request.body.id !== stalledPhoto.id) return respond(request);
    request.reportUploadProgress(0.5);
    return new Promise((resolve) => (finishUpload = resolve));
  };
  const submission = submitTestDraft(device.account, draftId);

  renderOutbox();

  expect(await screen.findByText('Uploading 2 of 2 attachments')).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 75 }));
  finishUpload(null);
  await act(() => submission);
});

it("shows the server's refusal and opens the draft", async () => {
  await renderAfterReply(createProblem(409, 'task_closed', 'Tomas Lind completed this task at 09:20.'));

  await pressButton(/^Open draft/);

  expect(
    screen.getByText('Tomas Lind completed this task at 09:20. Your answers are kept.'),
  ).toBeOnTheScreen();
  expect(navigation.navigate).toHaveBeenCalledWith('Form', { definitionId: 'asset-inspection', draftId });
});

it('confirms the identity again for the same submission', async () => {
  const { id } = await renderAfterReply(createProblem(403, 'reauth_required'));

  await pressButton(/^Confirm again/);

  expect(await screen.findByText('Done')).toBeOnTheScreen();
  expect(confirmIdentity).toHaveBeenCalledWith(expect.objectContaining({ submissionIds: [id] }));
});

it('discards a draft only after a confirmation', async () => {
  await renderAfterReply(createProblem(422, 'validation_failed'));

  await pressButton(/^Discard, /);
  expect(device.account.drafts.get(draftId)).toBeDefined();
  await pressButton('Yes, discard');

  await waitFor(() => expect(device.account.drafts.get(draftId)).toBeUndefined());
});

it('lists a draft whose task has left the Inbox', async () => {
  saveTestDraft(device.account, { taskId: 'closed-task', title: 'Reach truck' });

  renderOutbox();

  expect(await screen.findByRole('button', { name: 'Discard, Reach truck' })).toBeOnTheScreen();
});

describe('banners', () => {
  it('say when the content was last updated and how much is waiting', async () => {
    device.services.network.setConnected(false);
    await submitTestDraft(device.account, draftId);

    render(<SyncBanners updatedAt={new Date().setHours(9, 12)} />, { wrapper: device.Providers });

    expect(await screen.findByText('Offline, last updated 09:12')).toBeOnTheScreen();
    expect(screen.getByText('1 waiting to send')).toBeOnTheScreen();
  });

  it('show a failed write until it succeeds', async () => {
    device.services.storage.faults.shouldFailWrite = () => true;
    await device.account.drafts.flush();
    render(<SyncBanners />, { wrapper: device.Providers });
    await screen.findByText(/not saved on this device/);

    device.services.storage.faults.shouldFailWrite = undefined;
    await pressButton('Try again');

    await waitFor(() => expect(screen.queryByText(/not saved on this device/)).toBeNull());
  });
});
