import axios from 'axios';

const MESSAGES = {
  offline: "You're offline",
  timeout: 'The server took too long to answer.',
  server_error: 'Something went wrong on our side. Try again in a moment.',
  cancelled: 'The request was cancelled.',
  unauthenticated: 'Sign in again to continue.',
};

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

export function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (axios.isCancel(error)) return new ApiError('cancelled');
  if (error.code === 'ETIMEDOUT') return new ApiError('timeout');
  if (!error.response) return new ApiError('offline');

  const { status, data } = error.response;
  const { code, message, candidates, notices } = data?.error ?? {};
  const fitToShow = code && message && (status < 500 || code === 'survey_not_installed');
  return fitToShow
    ? new ApiError(code, { message, status, candidates, notices })
    : new ApiError('server_error', { status });
}
