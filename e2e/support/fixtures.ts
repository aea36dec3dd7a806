import { test as base, expect, type Page } from '@playwright/test';

import { DEV_PASSWORD } from '../../dev/testing/ApiUser';
import { DevServer, type Seed } from '../../dev/testing/DevServer';

interface Fixtures {
  seed: Seed;
  server: DevServer;
  /** Opens the preview as another device, signed in to Harbor Logistics as `email`. */
  openSignedIn: (email: string) => Promise<Page>;
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function addConnection(page: Page, serverUrl: string): Promise<void> {
  await pressButton(page, 'Add connection');
  await page.getByLabel('Server address').fill(serverUrl);
  await pressButton(page, 'Connect');
}

/** Presses the button that opens the server's sign-in page, and fills the page in. */
export async function enterCredentials(page: Page, buttonName: string, email: string): Promise<void> {
  const [popup] = await Promise.all([page.waitForEvent('popup'), pressButton(page, buttonName)]);
  await popup.locator('input[name=email]').fill(email);
  await popup.locator('input[name=password]').fill(DEV_PASSWORD);
  await Promise.all([popup.waitForEvent('close'), popup.locator('form').evaluate(submitForm)]);
}

const submitForm = (form: HTMLFormElement) => form.requestSubmit();

/** Opens the preview on a fresh device and signs in with biometric unlock off. */
export async function signIn(page: Page, serverUrl: string, email: string): Promise<void> {
  await page.goto('/?panel=hidden');
  await addConnection(page, serverUrl);
  await enterCredentials(page, 'Sign in', email);
  await pressButton(page, 'Not now');
  await expect(page.getByRole('tab', { name: 'Inbox' })).toBeVisible();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function setAirplaneMode(page: Page, isOn: boolean): Promise<void> {
  await page.evaluate((isConnected) => window.previewServices.network.setConnected(isConnected), !isOn);
}

export const test = base.extend<Fixtures>({
  seed: ['minimal', { option: true }],

  server: async ({ seed }, provide) => {
    const server = await DevServer.start(seed);
    await provide(server);
    await server.stop();
  },

  openSignedIn: async ({ browser, server }, provide) => {
    const pages: Page[] = [];
    await provide(async (email) => {
      const page = await (await browser.newContext()).newPage();
      pages.push(page);
      await signIn(page, server.getUrl(), email);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },
});

export { expect };
