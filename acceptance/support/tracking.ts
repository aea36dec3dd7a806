import { act, screen, userEvent } from '@testing-library/react-native';

import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { ApiUser } from '../../dev/testing/ApiUser';
import type { InstanceDetail } from '../../src/api/api.types';
import { launchSignedIn, openTab, pressButton, startServer } from './app';

export const REQUEST_TITLE = 'Café chairs';

export async function choosePill(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

export async function chooseMenuAction(name: string): Promise<void> {
  await pressButton('More actions');
  await pressButton(name);
}

export async function setNetworkConnected(device: FakeServices, isConnected: boolean): Promise<void> {
  await act(async () => device.network.setConnected(isConnected));
}

export async function openTrackedRequest(title = REQUEST_TITLE): Promise<void> {
  await openTab('My workflows');
  await pressButton(new RegExp(`^${title}, \\w+/`));
  await screen.findByRole('radio', { name: 'History' });
}

/** Starts a server on which Tomas's purchase request waits for Mira. Above 5,000 it goes on to Finance. */
export async function arrangePurchaseRequest(total = 6000) {
  const server = await startServer();
  const signInAs = (name: string) => ApiUser.signIn(server.getUrl(), `${name}@harbor.example`);
  const [tomas, mira] = await Promise.all([signInAs('tomas'), signInAs('mira')]);
  const { instanceId, signature } = await tomas.startPurchaseRequest(REQUEST_TITLE, total);
  return {
    server,
    tomas,
    mira,
    instanceId,
    signature,
    signInAs,
    launchAs: (name: string) => launchSignedIn(server.getUrl(), `${name}@harbor.example`),
    getInstance: async () => (await tomas.client.get<InstanceDetail>(`/instances/${instanceId}`)).data,
  };
}
