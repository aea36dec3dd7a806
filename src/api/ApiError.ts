import { isAxiosError } from 'axios';

import type { OAuthError, Problem, ProblemCode } from './api.types';

/**
 * - `network`: no response arrived (offline, unreachable or timed out).
 * - `server`: a 408, 429 or 5xx response, or a body that is not this API's. A repeat may succeed.
 * - `unauthorized`: a 401 response that a token refresh did not resolve.
 * - `refused`: any other 4xx response. A repeat gets the same answer.
 */
export type ApiErrorKind = 'network' | 'server' | 'unauthorized' | 'refused';

export type ApiErrorCode = ProblemCode | OAuthError['error'] | 'unexpected_response';

interface ApiErrorDetails {
  message?: string;
  status?: number;
  code?: ApiErrorCode;
  fieldErrors?: Record<string, string>;
  missingAttachmentIds?: string[];
}

const DEFAULT_MESSAGES: Record<ApiErrorKind, string> = {
  network: 'The server cannot be reached. Check your connection.',
  server: 'The server had a problem. Try again in a moment.',
  unauthorized: 'Your session has ended. Sign in again.',
  refused: 'The server refused this request.',
};

/** The one error type of API calls. `message` is for users; no token or request body is kept. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly status?: number;
  readonly code?: ApiErrorCode;
  readonly fieldErrors: Record<string, string>;
  readonly missingAttachmentIds: string[];

  constructor(kind: ApiErrorKind, details: ApiErrorDetails = {}) {
    super(details.message ?? DEFAULT_MESSAGES[kind]);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = details.status;
    this.code = details.code;
    this.fieldErrors = details.fieldErrors ?? {};
    this.missingAttachmentIds = details.missingAttachmentIds ?? [];
  }
}

function getErrorKind(status: number): ApiErrorKind {
  if (status === 401) return 'unauthorized';
  const isRefusal = status >= 400 && status < 500 && status !== 408 && status !== 429;
  return isRefusal ? 'refused' : 'server';
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError<Partial<Problem & OAuthError> | undefined>(error)) {
    return new ApiError('server', { message: 'Something went wrong. Try again.' });
  }
  // React Native reports some transport failures as a response with status 0.
  if (!error.response?.status) return new ApiError('network');

  const { status, data: body } = error.response;
  return new ApiError(getErrorKind(status), {
    status,
    message: body?.detail ?? body?.error_description,
    code: body?.code ?? body?.error,
    fieldErrors: body?.fieldErrors,
    missingAttachmentIds: body?.missingAttachmentIds,
  });
}
