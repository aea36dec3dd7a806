import type { Locator, Page, Route } from '@playwright/test';

import { ApiUser } from '../../dev/testing/ApiUser';
import { expect, openTab, pressButton, setAirplaneMode, signIn } from '../support/fixtures';
import { MIRA, TOMAS, waitForToastDismissal, type SceneFlow } from './SceneFlow';

const LIST_TABS = {
  inbox: 'Inbox',
  start: 'Start',
  'my-workflows': 'My workflows',
  reports: 'Reports',
};

const LIST_REQUESTS = /\/(tasks|definitions|instances|reports|notifications|me\/sessions|me\/absence)(\?|$)/;
/** Includes the prefetch, which would otherwise supply a task's form. */
const DETAIL_REQUESTS = /\/(tasks|instances|reports)\/|\/tasks\?.*include=form/;

/** How a request ends, and what a screen that depends on it then shows. */
interface RequestOutcome {
  name: string;
  handleRequest: (route: Route) => Promise<void> | void;
  getMarker: (page: Page) => Locator;
}

function respondWithProblem(status: number, code: string, detail: string) {
  return (route: Route) =>
    route.fulfill({ status, contentType: 'application/problem+json', json: { status, code, detail } });
}

const LOADING: RequestOutcome = {
  name: 'loading',
  handleRequest: () => undefined,
  getMarker: (page) => page.getByRole('progressbar'),
};

const SERVER_ERROR: RequestOutcome = {
  name: 'error',
  handleRequest: respondWithProblem(500, 'internal_error', 'Something went wrong on the server.'),
  getMarker: (page) => page.getByRole('button', { name: 'Retry' }),
};

const ACCESS_DENIED: RequestOutcome = {
  name: 'denied',
  handleRequest: respondWithProblem(404, 'not_found', 'This does not exist, or you may not see it.'),
  getMarker: (page) => page.getByText(/^You can’t open|^Task no longer available/),
};

function createListFlow({ name, handleRequest, getMarker }: RequestOutcome): SceneFlow {
  return {
    name: `lists: ${name}`,
    seed: 'minimal',
    async run({ page, server, recordScene }) {
      await page.route(LIST_REQUESTS, handleRequest);
      await signIn(page, server.getUrl(), MIRA);
      for (const [sceneName, tabName] of Object.entries(LIST_TABS)) {
        await openTab(page, tabName);
        await recordScene(`${sceneName}-${name}`, getMarker(page));
      }
      await pressButton(page, /^Notifications/);
      await recordScene(`notifications-${name}`, getMarker(page));
      await pressButton(page, 'Back');
      await openTab(page, 'Settings');
      await pressButton(page, /^Signed-in devices/);
      await recordScene(`settings-devices-${name}`, getMarker(page));
      await pressButton(page, 'Back');
      await pressButton(page, /^Out of office/);
      await recordScene(`settings-out-of-office-${name}`, getMarker(page));
    },
  };
}

const DETAIL_SCREENS = [
  { sceneName: 'task', tabName: 'Inbox', rowName: /^Dock scanners/ },
  { sceneName: 'instance', tabName: 'My workflows', rowName: /^Pallet wrap machine/ },
  { sceneName: 'report', tabName: 'Reports', rowName: /^Expenses by person/ },
];

function createDetailFlow({ name, handleRequest, getMarker }: RequestOutcome): SceneFlow {
  return {
    name: `details: ${name}`,
    seed: 'full',
    async run({ page, server, recordScene }) {
      await page.route(DETAIL_REQUESTS, handleRequest);
      await signIn(page, server.getUrl(), MIRA);
      for (const { sceneName, tabName, rowName } of DETAIL_SCREENS) {
        await openTab(page, tabName);
        await pressButton(page, rowName);
        await recordScene(`${sceneName}-${name}`, getMarker(page));
        await pressButton(page, 'Back');
      }
    },
  };
}

const emptyLists: SceneFlow = {
  name: 'lists: empty',
  seed: 'minimal',
  async run({ page, server, recordScene }) {
    await page.route(/\/(definitions|reports)(\?|$)/, (route) => route.fulfill({ json: { items: [] } }));
    await signIn(page, server.getUrl(), TOMAS);
    await recordScene('inbox-empty', 'You’re all caught up');
    await openTab(page, 'Start');
    await recordScene('start-empty', 'No workflows to start');
    await openTab(page, 'My workflows');
    await recordScene('my-workflows-empty', 'Nothing to track yet');
    await openTab(page, 'Reports');
    await recordScene('reports-empty', 'No reports yet');
    await pressButton(page, /^Notifications/);
    await recordScene('notifications-empty', 'No notifications yet');
  },
};

async function sendBack(page: Page, taskName: RegExp) {
  await pressButton(page, taskName);
  await page.getByRole('textbox', { name: 'Comment' }).fill('Please check the amounts.');
  await pressButton(page, 'Send back');
}

const offline: SceneFlow = {
  name: 'offline and outbox',
  seed: 'full',
  async run({ page, server, recordScene }) {
    const offlineBanner = /^Offline, last updated/;
    const openDetailScreens = async (onOpen: (sceneName: string) => Promise<void>) => {
      for (const { sceneName, tabName, rowName } of DETAIL_SCREENS) {
        await openTab(page, tabName);
        await pressButton(page, rowName);
        await onOpen(sceneName);
        await pressButton(page, 'Back');
      }
    };
    await signIn(page, server.getUrl(), MIRA);
    await openTab(page, 'Start');
    await openDetailScreens(() => expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0));
    await setAirplaneMode(page, true);
    await openDetailScreens((sceneName) => recordScene(`${sceneName}-offline`, offlineBanner));

    await openTab(page, 'Inbox');
    await pressButton(page, /^Dock scanners/);
    await pressButton(page, /Supplier quote\.pdf/);
    await recordScene('document-offline', 'Couldn’t open this file');
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');

    await sendBack(page, /^Antwerp site visit/);
    await pressButton(page, 'View outbox');
    await waitForToastDismissal(page);
    await pressButton(page, /^Discard/);
    await recordScene('outbox-discard', 'Discard this draft?');
    await pressButton(page, 'Yes, discard');
    await recordScene('outbox-empty', 'Nothing waiting to send');
    await pressButton(page, 'Back');

    await sendBack(page, /^Dock scanners/);
    await sendBack(page, /^Antwerp site visit/);
    await waitForToastDismissal(page);
    for (const [sceneName, tabName] of Object.entries(LIST_TABS)) {
      await openTab(page, tabName);
      await recordScene(`${sceneName}-offline`, offlineBanner);
    }
    await pressButton(page, 'View outbox');
    await recordScene('outbox-queued', 'Queued');

    const otherDevice = await ApiUser.signIn(server.getUrl(), MIRA);
    const overdueTask = (await otherDevice.listTasks()).find(({ title }) =>
      title.startsWith('Dock scanners'),
    );
    await otherDevice.completeTask(overdueTask?.instanceId ?? '', 'approve');
    await setAirplaneMode(page, false);
    await recordScene('outbox-failed', 'Your answers are kept.');
  },
};

const pendingUpload: SceneFlow = {
  name: 'outbox during an upload',
  seed: 'minimal',
  async run({ page, server, recordScene }) {
    const tomas = await ApiUser.signIn(server.getUrl(), TOMAS);
    await tomas.startPurchaseRequest('Dock scanners for bay 4');
    await page.route(/\/attachments$/, LOADING.handleRequest);
    await signIn(page, server.getUrl(), MIRA);
    await pressButton(page, /^Dock scanners/);
    await page.getByRole('textbox', { name: 'Comment' }).fill('Please use this supplier.');
    await setAirplaneMode(page, true);
    await pressButton(page, 'Add a file');
    await pressButton(page, /^Choose a file/);
    await page.getByText('Delivery note.pdf').waitFor();
    await pressButton(page, 'Send back');
    await pressButton(page, 'View outbox');
    await waitForToastDismissal(page);
    await setAirplaneMode(page, false);
    await recordScene('outbox-sending', 'Uploading 1 of 1 attachment');
  },
};

const renderingError: SceneFlow = {
  name: 'rendering error',
  seed: 'minimal',
  async run({ page, server, recordScene }) {
    await signIn(page, server.getUrl(), MIRA);
    // Settings reads the version while it renders.
    await page.evaluate(() => {
      Object.defineProperty(window.previewServices.appInfo, 'version', {
        get() {
          throw new Error('Injected failure in appInfo.version');
        },
      });
    });
    await openTab(page, 'Settings');
    await recordScene('crash', 'Restart the app to continue.');
  },
};

export const STATE_FLOWS = [
  ...[LOADING, SERVER_ERROR].map(createListFlow),
  ...[LOADING, SERVER_ERROR, ACCESS_DENIED].map(createDetailFlow),
  emptyLists,
  offline,
  pendingUpload,
  renderingError,
];
