import { createHash, randomBytes, randomUUID } from 'node:crypto';

import type { AxiosInstance } from 'axios';

import type {
  ReauthGrant,
  Submission,
  SubmissionResult,
  TaskPage,
  TokenGrant,
} from '../../src/api/api.types';
import { testClient } from './testClient';

export const DEV_PASSWORD = 'countersign-dev';

const CLIENT = { client_id: 'countersign-app', redirect_uri: 'app.countersign://auth/callback' };

type Answers = Partial<Pick<Submission, 'values' | 'comment' | 'attachmentIds'>>;

/** A user who acts over HTTP alone, to arrange or inspect what a test needs on the server. */
export class ApiUser {
  private constructor(
    readonly client: AxiosInstance,
    private readonly biometricKey?: string,
  ) {}

  static async signIn(serverUrl: string, email: string): Promise<ApiUser> {
    const verifier = randomBytes(32).toString('base64url');
    const query = new URLSearchParams({
      ...CLIENT,
      response_type: 'code',
      code_challenge: createHash('sha256').update(verifier).digest('base64url'),
      code_challenge_method: 'S256',
    });
    const redirect = await testClient.post(
      `${serverUrl}/auth/authorize?${query}`,
      new URLSearchParams({ email, password: DEV_PASSWORD }).toString(),
      { maxRedirects: 0, validateStatus: (status) => status === 302 || status === 303 },
    );
    const code = new URLSearchParams(redirect.headers.location.split('?')[1]).get('code') ?? '';
    const grant = { ...CLIENT, grant_type: 'authorization_code', code, code_verifier: verifier };
    const { data } = await testClient.post<TokenGrant>(
      `${serverUrl}/auth/token`,
      new URLSearchParams(grant).toString(),
    );
    const headers = { Authorization: `Bearer ${data.access_token}` };
    return new ApiUser(testClient.create({ baseURL: serverUrl, headers }), data.biometric_key);
  }

  async listTasks() {
    return (await this.client.get<TaskPage>('/tasks')).data.items;
  }

  startWorkflow(definitionId: string, values: Submission['values'], pathId = 'submit') {
    return this.submit({ definitionId, pathId, values });
  }

  startPurchaseRequest(subject: string, total = 1200) {
    return this.startWorkflow('purchase-request', { subject, costCentre: 'Warehouse', total });
  }

  /** Chooses `pathId` on this user's open task of the instance. */
  async completeTask(instanceId: string, pathId: string, answers: Answers = {}) {
    const task = (await this.listTasks()).find((item) => item.instanceId === instanceId);
    if (!task) throw new Error(`The user has no open task with instanceId ${instanceId}`);
    return this.submit({ definitionId: task.definitionId, taskId: task.id, pathId, values: {}, ...answers });
  }

  private async submit(submission: Omit<Submission, 'id'>): Promise<SubmissionResult> {
    const id = randomUUID();
    const confirmation = { submissionIds: [id], biometricKey: this.biometricKey };
    const { reauthToken } = (await this.client.post<ReauthGrant>('/auth/reauth', confirmation)).data;
    return (await this.client.post('/submissions', { ...submission, id, reauthToken })).data;
  }
}
