import type { Page } from '@playwright/test';

import { ApiUser } from '../../dev/testing/ApiUser';
import { expect, pressButton } from '../support/fixtures';
import { MIRA, TOMAS, type SceneFlow } from './SceneFlow';

interface CapturedMail {
  to: string;
  subject: string;
  html: string;
}

const SIGN_IN_QUERY = new URLSearchParams({
  client_id: 'countersign-app',
  redirect_uri: 'app.countersign://auth/callback',
  response_type: 'code',
  code_challenge: 'a'.repeat(43),
  code_challenge_method: 'S256',
});

/** Renders the first mail whose subject matches, and returns the address of its main link. */
async function openMail(page: Page, serverUrl: string, recipient: string, subject: RegExp): Promise<string> {
  let html = '';
  await expect(async () => {
    const messages: CapturedMail[] = await (
      await page.request.get(`${serverUrl}/dev/mail?format=json`)
    ).json();
    html = messages.find((message) => message.to === recipient && subject.test(message.subject))?.html ?? '';
    expect(html).not.toBe('');
  }).toPass({ timeout: 30_000 });
  // A blank page has no content security policy to block the mail's inline styles.
  await page.goto('about:blank');
  await page.setContent(html);
  return (await page.getByRole('link').first().getAttribute('href')) ?? '';
}

const pagesAndMail: SceneFlow = {
  name: 'server pages and mail',
  seed: 'minimal',
  async run({ page, server, recordScene }) {
    const serverUrl = server.getUrl();
    const heading = page.getByRole('heading');
    const tomas = await ApiUser.signIn(serverUrl, TOMAS);
    const { instanceId } = await tomas.startPurchaseRequest('Dock scanners for bay 4');

    await page.goto(`${serverUrl}/`);
    await recordScene('page-setup', heading);
    await page.goto(`${serverUrl}/auth/authorize?${SIGN_IN_QUERY}`);
    await recordScene('page-sign-in', heading);
    await page.getByLabel('Email').fill(MIRA);
    await page.getByLabel('Password').fill('not-the-password');
    await pressButton(page, 'Sign in');
    await recordScene('page-sign-in-refused', page.getByRole('alert'));
    await page.getByRole('link', { name: 'Forgot your password?' }).click();
    await recordScene('page-forgot-password', 'Send link');
    await page.getByLabel('Email').fill(MIRA);
    await pressButton(page, 'Send link');
    await recordScene('page-link-sent', heading);
    await page.goto(`${serverUrl}/auth/set-password?token=expired`);
    await recordScene('page-link-expired', heading);

    const passwordLink = await openMail(page, serverUrl, MIRA, /password/i);
    await recordScene('mail-password', heading);
    await page.goto(passwordLink);
    await recordScene('page-set-password', 'Save password');

    const taskLink = await openMail(page, serverUrl, MIRA, /Dock scanners/);
    await recordScene('mail-task', heading);
    await page.goto(taskLink);
    await recordScene('page-open', heading);

    const mira = await ApiUser.signIn(serverUrl, MIRA);
    await mira.completeTask(instanceId, 'reject', { comment: 'Not in this quarter’s budget.' });
    await openMail(page, serverUrl, TOMAS, /Dock scanners/);
    await recordScene('mail-outcome', heading);
  },
};

const reminderAndInvitation: SceneFlow = {
  name: 'reminder and invitation mail',
  seed: 'full',
  async run({ page, server, recordScene }) {
    const serverUrl = server.getUrl();
    const heading = page.getByRole('heading');
    await openMail(page, serverUrl, MIRA, /^Task due/);
    await recordScene('mail-reminder', heading);

    await page.request.post(`${serverUrl}/dev/invitations`, {
      form: { email: TOMAS },
      failOnStatusCode: true,
    });
    const invitationLink = await openMail(page, serverUrl, TOMAS, /^Your invitation/);
    await recordScene('mail-invitation', heading);
    await page.goto(invitationLink);
    await recordScene('page-invitation', 'Welcome, Tomas Lind');
  },
};

export const SERVER_PAGE_FLOWS = [pagesAndMail, reminderAndInvitation];
