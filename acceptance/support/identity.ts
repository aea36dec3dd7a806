import { act, screen, waitFor } from '@testing-library/react-native';

import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { ApiUser } from '../../dev/testing/ApiUser';
import { addConnection, fillInput, launchSignedIn, openTab, pressButton, signIn, startServer } from './app';

export const MIRA = 'mira@harbor.example';
export const TOMAS = 'tomas@harbor.example';

type OfferAnswer = Parameters<typeof signIn>[2];

/** Signs Mira in with one purchase request from Tomas in her Inbox for each subject. */
export async function launchWithApprovals(subjects: string[], offerAnswer?: OfferAnswer) {
  const server = await startServer();
  const tomas = await ApiUser.signIn(server.getUrl(), TOMAS);
  for (const subject of subjects) await tomas.startPurchaseRequest(subject);
  const device = await launchSignedIn(server.getUrl(), MIRA, offerAnswer);
  return { server, device, tomas };
}

export async function openTask(title: string): Promise<void> {
  await pressButton(new RegExp(`^${title}`));
  await screen.findByRole('button', { name: 'Approve' });
}

export async function draftComment(title: string, comment: string): Promise<void> {
  await openTask(title);
  await fillInput('Comment', comment);
  await pressButton('Back');
}

export async function waitUntilTaskLeavesInbox(title: string): Promise<void> {
  await screen.findByRole('tab', { name: 'Inbox' });
  await waitFor(() => expect(screen.queryAllByText(title)).toHaveLength(0));
}

export async function stayInBackground(device: FakeServices, minutes: number): Promise<void> {
  await act(async () => device.lifecycle.setState('background'));
  device.clock.advance(minutes * 60_000);
  await act(async () => device.lifecycle.setState('active'));
}

export async function openConnections(): Promise<void> {
  await openTab('Settings');
  await pressButton('Switch connection');
}

export async function signInToNorthfield(device: FakeServices, serverUrl: string, offerAnswer?: OfferAnswer) {
  await openConnections();
  await addConnection(serverUrl);
  await signIn(device, 'mira@northfield.example', offerAnswer);
}

export async function switchConnection(name: string): Promise<void> {
  await pressButton(/^Switch connection, current/);
  await pressButton(new RegExp(`^${name},`));
}
