import { ApiUser } from '../../dev/testing/ApiUser';
import { enterCredentials, openTab, pressButton, signIn } from '../support/fixtures';
import { MIRA, TOMAS, waitForToastDismissal, type SceneFlow } from './SceneFlow';

const LONG_TITLE =
  'Replacement of the hydraulic dock levellers and weather seals at loading bays 4 to 11, including overnight installations';

const inbox: SceneFlow = {
  name: 'inbox and task forms',
  seed: 'full',
  async run({ page, server, recordScene }) {
    await signIn(page, server.getUrl(), MIRA);
    await recordScene('inbox', 'Dock scanners for bay 4');
    await page.getByRole('searchbox', { name: 'Search tasks' }).fill('zeppelin');
    await recordScene('inbox-no-results', 'No results');
    await pressButton(page, 'Show all');
    await pressButton(page, /^Notifications/);
    await recordScene('notifications', page.getByLabel('Mark all read'));
    await pressButton(page, 'Back');

    await pressButton(page, /^Antwerp site visit/);
    await recordScene('task-line-items', 'Hotel night');
    await pressButton(page, 'Back');
    await pressButton(page, /^Dock scanners/);
    await recordScene('task', 'Supplier quote.pdf');
    await pressButton(page, 'Approve');
    await recordScene('task-reauthentication', 'Confirm it’s you');
    await pressButton(page, 'Close');
    await page.getByRole('textbox', { name: 'Comment' }).fill('Not in this quarter’s budget.');
    await pressButton(page, 'Reject');
    await recordScene('task-reject', 'Yes, reject');
    await pressButton(page, 'Go back');
    await pressButton(page, 'More actions');
    await pressButton(page, /^Delegate/);
    await pressButton(page, /^Jonas Weber/);
    await recordScene('task-delegate', 'Delegate this task?');
    await pressButton(page, 'Close');
    await pressButton(page, 'Back');

    await pressButton(page, 'Select several tasks');
    await page.getByRole('checkbox', { name: /^Dock scanners/ }).click();
    await pressButton(page, 'Select all at this step');
    await recordScene('inbox-selection', 'Approve');
    await pressButton(page, 'Approve');
    await enterCredentials(page, 'Sign in again', MIRA);
    await pressButton(page, 'Not now');
    await recordScene('inbox-selection-result', /of 4 done/);
  },
};

const longTitles: SceneFlow = {
  name: 'long titles',
  seed: 'minimal',
  async run({ page, server, recordScene }) {
    const tomas = await ApiUser.signIn(server.getUrl(), TOMAS);
    await tomas.startPurchaseRequest(LONG_TITLE, 12_345_678.9);
    await signIn(page, server.getUrl(), MIRA);
    await recordScene('inbox-long-title', LONG_TITLE);
    await pressButton(page, /^Replacement/);
    await recordScene('task-long-title', 'Cost centre');
    await page.getByRole('textbox', { name: 'Comment' }).fill('Please add a second quote.');
    await pressButton(page, 'Send back');
    await recordScene('inbox-toast', /^Sent “Send back”/);
    await openTab(page, 'My workflows');
    await waitForToastDismissal(page);
    await recordScene('my-workflows-long-title', LONG_TITLE);
    await pressButton(page, /^Replacement/);
    await recordScene('instance-long-title', 'Please add a second quote.');
  },
};

const listAndDetail: SceneFlow = {
  name: 'list and detail on a tablet',
  seed: 'full',
  async run({ page, server, recordScene }) {
    await page.setViewportSize({ width: 1180, height: 820 });
    await signIn(page, server.getUrl(), MIRA);
    await pressButton(page, /^Dock scanners/);
    await recordScene('tablet-inbox', 'Supplier quote.pdf');
    await openTab(page, 'My workflows');
    await pressButton(page, /^Pallet wrap machine/);
    await recordScene('tablet-my-workflows', 'Go with the three-year warranty.');
    await openTab(page, 'Reports');
    await pressButton(page, /^Expenses by person/);
    await recordScene('tablet-reports', /^EX\//);
  },
};

export const TASK_FLOWS = [inbox, longTitles, listAndDetail];
