import type { Submission, SubmissionResult } from '../api.types';
import type { ApiClient } from '../createApiClient';
import { postJson } from '../requests';

export function createSubmission(client: ApiClient, submission: Submission): Promise<SubmissionResult> {
  return postJson(client, '/submissions', submission);
}
