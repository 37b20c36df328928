import axios from 'axios';
import { isOffline } from './network';

const MESSAGES = {
  offline: "You're offline",
  unreachable: 'The server cannot be reached. Try again in a moment.',
  timeout: 'The server took too long to answer.',
  server_error: 'Something went wrong on our side. Try again in a moment.',
  cancelled: 'The request was cancelled.',
  unauthenticated: 'Sign in again to continue.',
};

const EXPLAINED_OUTAGES = ['survey_not_installed', 'mail_unavailable'];

/** A failed request. It holds no URL or body, which would carry search text into crash reports. */
export class ApiError extends Error {
  constructor(code, { message = MESSAGES[code], status = null, candidates, notices } = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.candidates = candidates;
    this.notices = notices;
  }
}

export const isUnanswered = (error) => ['offline', 'unreachable', 'timeout'].includes(error?.code);

export async function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (axios.isCancel(error)) return new ApiError('cancelled');
  if (error.code === 'ETIMEDOUT') return new ApiError('timeout');
  if (!error.response) return new ApiError((await isOffline()) ? 'offline' : 'unreachable');

  const { status, data } = error.response;
  const { code, message, candidates, notices } = data?.error ?? {};
  const fitToShow = code && message && (status < 500 || EXPLAINED_OUTAGES.includes(code));
  return fitToShow
    ? new ApiError(code, { message, status, candidates, notices })
    : new ApiError('server_error', { status });
}
