import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Text } from 'react-native';

import type { FormField, Path, TaskDetail, WorkflowDefinition } from '../../src/api/api.types';
import { ReauthenticationContext } from '../../src/hooks/useReauthentication';
import type { AppScreenProps, AppStackRoutes, FormRouteParams } from '../../src/navigation/types';
import { DocumentViewerScreen } from '../../src/screens/DocumentViewerScreen';
import { FormScreen } from '../../src/screens/FormScreen';
import { ScannerScreen } from '../../src/screens/ScannerScreen';
import { StubServer } from './StubServer';
import { TestDevice } from './TestDevice';
import { buildTaskDetail, buildTaskPage, RECEIPT } from './workBuilders';

configure({ asyncUtilTimeout: 20_000 });

const Stack = createNativeStackNavigator<AppStackRoutes>();

/** Builds an optional, editable field whose key is `label` in lower case. */
export function buildField(
  label: string,
  type: FormField['type'],
  overrides: Partial<FormField> = {},
): FormField {
  return {
    key: label.toLowerCase().replaceAll(' ', '_'),
    label,
    type,
    required: false,
    readOnly: false,
    ...overrides,
  };
}

export function buildPath(name: string, overrides: Partial<Path> = {}): Path {
  const flags = { requiresReauth: false, requiresValidation: true, requiresComment: false };
  return { id: name.toLowerCase(), name, style: 'primary', ...flags, ...overrides };
}

/** A table `items` of description, quantity, price and amount, and its `total`. */
export const LINE_ITEM_FIELDS = [
  buildField('Items', 'table', {
    columns: [
      buildField('Description', 'text', { required: true }),
      buildField('Quantity', 'number'),
      buildField('Price', 'number'),
      buildField('Amount', 'number', {
        readOnly: true,
        product: ['quantity', 'price'],
        currency: 'EUR',
        decimalPlaces: 2,
      }),
    ],
  }),
  buildField('Total', 'number', { readOnly: true, sum: 'items.amount', currency: 'EUR', decimalPlaces: 2 }),
];

export function buildDefinition(
  id: string,
  fields: FormField[],
  overrides: Partial<WorkflowDefinition> = {},
): WorkflowDefinition {
  const form = { fields, paths: [buildPath('Submit')] };
  return { id, version: 1, name: id, applicationName: 'Operations', canStart: true, form, ...overrides };
}

export async function pressControl(
  name: string | RegExp,
  role: 'button' | 'radio' = 'button',
): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
}

export function changeText(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** The Form and Scanner screens on a signed-in simulated device, against a stub server. */
export class FormFixture {
  readonly confirmIdentity = jest.fn<Promise<string | null>, [unknown]>();
  server!: StubServer;
  device!: TestDevice;

  /** Registers the Jest hooks that give each test a new server and device. */
  constructor() {
    beforeEach(async () => {
      this.confirmIdentity.mockReset().mockResolvedValue('reauth-token');
      this.server = new StubServer();
      this.server.setHandler('POST /submissions', () => ({ status: 201, body: RECEIPT }));
      this.server.setHandler('POST /attachments', () => ({ status: 201, body: {} }));
      this.device = await TestDevice.start();
    });
    afterEach(() => act(() => this.device.stop()));
  }

  get services() {
    return this.device.services;
  }

  get drafts() {
    return Object.values(this.device.account.store.getState().work.drafts);
  }

  /** The bodies of the submissions that reached the server. */
  get submissions() {
    return this.server.listRequests('POST /submissions').map(({ body }) => body);
  }

  serveTask(task: TaskDetail): void {
    this.server.setHandler('GET /tasks', () => ({ body: buildTaskPage([task]) }));
    this.server.setHandler(`GET /tasks/${task.id}`, () => ({ body: task }));
  }

  serveDefinitions(definitions: WorkflowDefinition[]): void {
    this.server.setHandler('GET /definitions', () => ({ body: { items: definitions, nextCursor: null } }));
    definitions.forEach(({ id, form }) => this.server.setHandler(`GET /forms/${id}`, () => ({ body: form })));
  }

  /** Signs in and opens task `1`. Its one path is "Submit" unless `paths` is given. */
  async openTask(
    fields: FormField[],
    { paths = [buildPath('Submit')], ...task }: Partial<TaskDetail> & { paths?: Path[] } = {},
  ) {
    this.serveTask(buildTaskDetail('1', { form: { fields, paths }, ...task }));
    await this.device.signIn(this.server);
    await this.renderForm({ taskId: '1' });
  }

  /** Opens the Form screen, or the Scanner screen without `params`, above a stand-in for the tabs. */
  async renderForm(params?: FormRouteParams): Promise<void> {
    function TabsScreen({ navigation }: AppScreenProps<'Tabs'>) {
      useEffect(() => (params ? navigation.push('Form', params) : navigation.push('Scanner')), [navigation]);
      return <Text>Inbox screen</Text>;
    }

    render(
      <ReauthenticationContext value={this.confirmIdentity}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabsScreen} />
          <Stack.Screen name="Form" component={FormScreen} />
          <Stack.Screen name="Scanner" component={ScannerScreen} />
          <Stack.Screen name="DocumentViewer" component={DocumentViewerScreen} />
        </Stack.Navigator>
      </ReauthenticationContext>,
      { wrapper: this.device.Providers },
    );
    await screen.findAllByRole('heading');
    await act(async () => undefined);
  }

  /** Sends the app to the background, kills it and opens the form again. */
  async restartAt(params: FormRouteParams): Promise<void> {
    await act(async () => this.services.lifecycle.setState('background'));
    await act(() => this.device.restart());
    screen.unmount();
    await this.renderForm(params);
  }

  async setConnected(isConnected: boolean): Promise<void> {
    await act(async () => this.services.network.setConnected(isConnected));
  }

  async showBarcode(text: string, type?: string): Promise<void> {
    await screen.findByText('Hold the code inside the frame');
    await act(async () => this.services.camera.showBarcode(text, type));
  }
}
