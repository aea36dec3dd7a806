import * as Sentry from '@sentry/react-native';
import { AxiosError, AxiosHeaders } from 'axios';

import { createCrashReportService } from './createCrashReportService';

const DSN = 'https://key@sentry.example/1';
const SECRETS = /secret-token|portal\.harbor|dented door/;

function startCrashReports(dsn: string | undefined, send = jest.fn(async (_envelope: unknown) => ({}))) {
  const transport = () => ({ send, flush: async () => true });
  const crashReports = createCrashReportService({ dsn, transport, enableNative: false });
  async function readSentText() {
    await Sentry.flush();
    return JSON.stringify(send.mock.calls);
  }
  return { crashReports, readSentText };
}

function createSubmissionError() {
  return new AxiosError('POST https://portal.harbor.example/submissions: "dented door"', 'ERR_NETWORK', {
    url: 'https://portal.harbor.example/submissions',
    headers: new AxiosHeaders({ Authorization: 'Bearer secret-token' }),
    data: { values: { note: 'dented door' } },
  });
}

afterEach(() => Sentry.close());

it('sends nothing without a DSN', async () => {
  const { crashReports, readSentText } = startCrashReports(undefined);
  crashReports.reportError(new Error('failure'));

  expect(await readSentText()).toBe('[]');
});

it('reports a failed submission with no token, address or form value', async () => {
  const { crashReports, readSentText } = startCrashReports(DSN);
  Sentry.addBreadcrumb({ type: 'http', data: { url: 'https://portal.harbor.example/submissions' } });
  crashReports.reportError(createSubmissionError());

  const sentText = await readSentText();
  expect(sentText).toContain('"type":"AxiosError"');
  expect(sentText).not.toMatch(SECRETS);
});

it('leaves out the properties of a thrown object', async () => {
  const { crashReports, readSentText } = startCrashReports(DSN);
  crashReports.reportError({ message: 'dented door', token: 'secret-token' });

  const sentText = await readSentText();
  expect(sentText).toContain('"exception"');
  expect(sentText).not.toMatch(SECRETS);
});

it('leaves out the text of a thrown string', async () => {
  const { crashReports, readSentText } = startCrashReports(DSN);
  crashReports.reportError('dented door');

  const sentText = await readSentText();
  expect(sentText).toContain('"exception"');
  expect(sentText).not.toMatch(SECRETS);
});

it('names the kind and status of a network failure', async () => {
  const { crashReports, readSentText } = startCrashReports(DSN);
  crashReports.reportNetworkFailure({ connectionId: 'connection-a', kind: 'server', status: 503 });

  expect(await readSentText()).toContain('"message":"Request failed: kind=server status=503"');
});

it('tags an error with the connection id only', async () => {
  const { crashReports, readSentText } = startCrashReports(DSN);
  crashReports.setConnectionId('connection-a');
  crashReports.reportError(new Error('failure'));

  expect(await readSentText()).toContain('"tags":{"connectionId":"connection-a"}');
});

it('tags a network failure with the connection that made the request', async () => {
  const { crashReports, readSentText } = startCrashReports(DSN);
  crashReports.setConnectionId('connection-a');
  crashReports.reportNetworkFailure({ connectionId: 'connection-b', kind: 'server', status: 503 });

  expect(await readSentText()).toContain('"tags":{"connectionId":"connection-b"}');
});

it('continues when Sentry is unreachable', async () => {
  const send = jest.fn((_envelope: unknown) => Promise.reject<object>(new Error('unreachable')));
  const { crashReports, readSentText } = startCrashReports(DSN, send);
  crashReports.reportError(new Error('failure'));

  await expect(readSentText()).resolves.toContain('"exception"');
});
