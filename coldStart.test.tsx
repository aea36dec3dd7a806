import { act, configure, fireEvent, renderAsync, screen } from '@testing-library/react-native';

import { App } from './App';
import { buildField, buildPath } from './dev/testing/FormFixture';
import { StubServer } from './dev/testing/StubServer';
import { TestDevice } from './dev/testing/TestDevice';
import { buildTaskDetail, buildTaskPage } from './dev/testing/workBuilders';

configure({ asyncUtilTimeout: 30_000 });

const TASK = buildTaskDetail('1', {
  title: 'Dock scanners',
  form: { fields: [buildField('Supplier', 'text')], paths: [buildPath('Approve')] },
});

const findTaskCard = () => screen.findByRole('button', { name: /^Dock scanners,/ });

describe('a cold start with a cache, while no request gets a response', () => {
  let device: TestDevice;

  beforeEach(async () => {
    const server = new StubServer();
    server.setHandler('GET /tasks', () => ({ body: buildTaskPage([TASK]) }));
    device = await TestDevice.start();
    await device.signIn(server);
    await device.account.persistence.flush();

    server.intercept = () => new Promise(() => undefined);
    await device.restart();
    await renderAsync(<App services={device.services} />);
  });
  afterEach(() => act(() => device.stop()));

  it('shows the Inbox', async () => {
    expect(await findTaskCard()).toBeOnTheScreen();
  });

  it('shows the form of a task that was never opened', async () => {
    fireEvent.press(await findTaskCard());

    expect(await screen.findByLabelText('Supplier')).toBeOnTheScreen();
  });
});
