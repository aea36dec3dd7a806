import { act, screen } from '@testing-library/react-native';

import {
  buildField,
  buildPath,
  changeText,
  FormFixture,
  pressControl,
} from '../../../dev/testing/FormFixture';
import { createProblem } from '../../../dev/testing/StubServer';
import { buildTaskDetail, saveTestDraft, submitTestDraft } from '../../../dev/testing/workBuilders';

const fixture = new FormFixture();

const NOTE = buildField('Note', 'text');
const REQUIRED_NOTE = { ...NOTE, required: true };
const APPROVE = buildPath('Approve', { requiresReauth: true });
const JONAS = { id: 'jonas', displayName: 'Jonas Weber' };

describe('summary', () => {
  it('shows a read-only value as text, not as an input', async () => {
    const total = buildField('Total', 'number', { readOnly: true, currency: 'EUR', decimalPlaces: 2 });
    await fixture.openTask([total], { values: { total: 3840 } });
    expect(screen.getByText('€3,840.00')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Total')).toBeNull();
  });

  it('shows the comment that led to the task', async () => {
    const step = {
      kind: 'completed',
      stepId: 'review',
      stepName: 'Review',
      at: '2027-01-09T08:00:00Z',
    } as const;
    const lastEntry = { ...step, actorName: 'Jonas Weber', pathName: 'Send back', comment: 'Add the quote.' };
    await fixture.openTask([], { lastEntry });
    expect(screen.getByText('Add the quote.')).toBeOnTheScreen();
  });

  it('shows who has answered a parallel step', async () => {
    const approvals = [
      { person: JONAS, pathName: 'Approve' },
      { person: { id: 'mira', displayName: 'Mira' } },
    ];
    await fixture.openTask([], { approvals });
    expect(screen.getByText('1 of 2 answered')).toBeOnTheScreen();
  });

  it('offers no path on a task that a colleague has claimed', async () => {
    await fixture.openTask([NOTE], { groupName: 'finance', claimedBy: JONAS });
    expect(screen.getByText('Jonas Weber has claimed this task.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Submit' })).toBeNull();
  });

  it('says that an unknown task is no longer available', async () => {
    await fixture.device.signIn(fixture.server);
    await fixture.renderForm({ taskId: 'gone' });
    expect(await screen.findByText('Task no longer available')).toBeOnTheScreen();
  });
});

describe('choosing a path', () => {
  it('omits unchanged values, which another approver may have edited since', async () => {
    await fixture.openTask([NOTE, buildField('Bay', 'text')], { values: { bay: '4' } });
    changeText('Note', 'dented');
    await pressControl('Submit');
    await screen.findByText('Inbox screen');
    expect(fixture.submissions.map(({ values }) => values)).toEqual([{ note: 'dented' }]);
  });

  it('sends the values and the comment, then returns to the Inbox with a confirmation', async () => {
    await fixture.openTask([NOTE]);
    changeText('Note', 'dented');
    changeText('Comment', 'See the photo.');
    await pressControl('Submit');
    expect(await screen.findByText('Sent “Submit” for AI/2027/0001')).toBeOnTheScreen();
    expect(screen.getByText('Inbox screen')).toBeOnTheScreen();
    expect(fixture.submissions).toMatchObject([
      { taskId: '1', pathId: 'submit', values: { note: 'dented' }, comment: 'See the photo.' },
    ]);
  });

  it('sends nothing while a required field is empty', async () => {
    await fixture.openTask([REQUIRED_NOTE]);
    await pressControl('Submit');
    expect(screen.getByText('This field is required')).toBeOnTheScreen();
    expect(fixture.submissions).toEqual([]);
  });

  it('clears an error when its field changes', async () => {
    await fixture.openTask([REQUIRED_NOTE]);
    await pressControl('Submit');
    changeText('Note', 'd');
    expect(screen.queryByText('This field is required')).toBeNull();
  });

  it('skips required fields on a path without validation', async () => {
    await fixture.openTask([REQUIRED_NOTE], { paths: [buildPath('Skip', { requiresValidation: false })] });
    await pressControl('Skip');
    expect(await screen.findByText('Inbox screen')).toBeOnTheScreen();
  });

  it('asks for the comment that a path requires', async () => {
    await fixture.openTask([], { paths: [buildPath('Send back', { requiresComment: true })] });
    await pressControl('Send back');
    expect(screen.getByText('Add a comment to choose “Send back”')).toBeOnTheScreen();
  });

  it('asks before a destructive path', async () => {
    await fixture.openTask([], { paths: [buildPath('Reject', { style: 'destructive' })] });
    await pressControl('Reject');
    expect(fixture.submissions).toEqual([]);
    await pressControl('Yes, reject');
    await screen.findByText('Inbox screen');
    expect(fixture.submissions).toMatchObject([{ pathId: 'reject' }]);
  });

  it('offers the paths beyond the first in a menu when there are more than three', async () => {
    await fixture.openTask([], {
      paths: ['Accept', 'Hold', 'Forward', 'Escalate'].map((name) => buildPath(name)),
    });
    await pressControl('More options');
    await pressControl('Escalate');
    await screen.findByText('Inbox screen');
    expect(fixture.submissions).toMatchObject([{ pathId: 'escalate' }]);
  });
});

describe('re-authentication', () => {
  it('sends the token that was issued for this submission', async () => {
    await fixture.openTask([], { paths: [APPROVE] });
    await pressControl('Approve');
    await screen.findByText('Inbox screen');
    const [submission] = fixture.submissions;
    expect(submission?.reauthToken).toBe('reauth-token');
    expect(fixture.confirmIdentity.mock.lastCall).toMatchObject([{ submissionIds: [submission?.id] }]);
  });

  it('sends nothing when the user cancels', async () => {
    fixture.confirmIdentity.mockResolvedValue(null);
    await fixture.openTask([], { paths: [APPROVE] });
    await pressControl('Approve');
    expect(screen.getByRole('button', { name: 'Approve' })).toBeEnabled();
    expect(fixture.submissions).toEqual([]);
  });

  it('explains why the path is unavailable offline', async () => {
    await fixture.openTask([], { paths: [APPROVE] });
    await fixture.setConnected(false);
    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
    expect(screen.getByText(/^Go online to choose “Approve”/)).toBeOnTheScreen();
  });
});

describe('refusals', () => {
  it('shows the server’s error at its field', async () => {
    const fieldErrors = { note: 'This note is not allowed' };
    fixture.server.setHandler('POST /submissions', () =>
      createProblem(422, 'validation_failed', 'Check the form.', { fieldErrors }),
    );
    await fixture.openTask([NOTE]);
    await pressControl('Submit');
    expect(await screen.findByText('This note is not allowed')).toBeOnTheScreen();
  });

  it('names who closed the task first, and keeps the draft', async () => {
    const detail = 'Jonas Weber completed this task at 09:12.';
    fixture.server.setHandler('POST /submissions', () => createProblem(409, 'task_closed', detail));
    await fixture.openTask([NOTE]);
    changeText('Note', 'dented');
    await pressControl('Submit');
    expect(await screen.findByText(detail)).toBeOnTheScreen();
    expect(fixture.drafts).toMatchObject([{ values: { note: 'dented' } }]);
  });
});

describe('drafts', () => {
  it('creates no draft before the first edit', async () => {
    await fixture.openTask([NOTE, buildField('Items', 'table', { columns: [NOTE] })]);
    expect(fixture.drafts).toEqual([]);
  });

  it('restores what was typed just before the app was killed in the background', async () => {
    await fixture.openTask([NOTE]);
    changeText('Note', 'dented');
    await fixture.restartAt({ taskId: '1' });
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('dented');
  });

  it('keeps the input and takes the other values when the task changes on the server', async () => {
    const fields = [NOTE, buildField('Bay', 'text')];
    await fixture.openTask(fields, { values: { bay: '4' } });
    changeText('Note', 'dented');
    fixture.serveTask(buildTaskDetail('1', { form: { fields, paths: [] }, values: { bay: '7' } }));
    await act(async () => fixture.device.account.cache.invalidate('tasks/'));
    expect(await screen.findByDisplayValue('7')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('dented');
  });

  it('returns to the stored values when the draft is discarded', async () => {
    await fixture.openTask([NOTE], { values: { note: 'scratched' } });
    changeText('Note', 'dented');
    await pressControl('Discard draft');
    await pressControl('Discard');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('scratched');
    expect(fixture.drafts).toEqual([]);
  });

  it('returns to the stored values when its queued submission is discarded from the Outbox', async () => {
    await fixture.openTask([NOTE], { values: { note: 'scratched' } });
    await fixture.setConnected(false);
    changeText('Note', 'dented');
    const { account } = fixture.device;
    const submission = await act(() => submitTestDraft(account, fixture.drafts[0]!.id));
    await act(() => account.outbox.discard(submission.id));
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('scratched');
  });

  it('offers no path once the task is queued from elsewhere', async () => {
    await fixture.openTask([NOTE]);
    await fixture.setConnected(false);
    const { account } = fixture.device;
    await act(() => submitTestDraft(account, saveTestDraft(account, { taskId: '1' })));
    expect(screen.queryByRole('button', { name: 'Submit' })).toBeNull();
  });

  it('is read-only while its submission is queued', async () => {
    await fixture.openTask([NOTE]);
    await fixture.setConnected(false);
    changeText('Note', 'dented');
    await pressControl('Submit');
    await screen.findByText('Queued. It will be sent automatically.');
    await fixture.restartAt({ taskId: '1' });
    expect(screen.getByText('dented')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Note')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Submit' })).toBeNull();
  });
});
