import { LocatorError } from '#plss';
import { PASSWORD_LENGTH } from './passwords.js';

const REFUSALS = {
  INVALID_EMAIL_OR_PASSWORD: ['wrong_credentials', 'That email and password do not match.'],
  USER_ALREADY_EXISTS_USE_ANOTHER_EMAIL: [
    'email_taken',
    'That email already has an account. Sign in instead.',
    'email',
  ],
  FAILED_TO_CREATE_USER: ['unavailable', 'The account could not be created. Try again.'],
  PASSWORD_TOO_SHORT: [
    'invalid_query',
    `Use at least ${PASSWORD_LENGTH.min} characters.`,
    'password',
  ],
  PASSWORD_TOO_LONG: [
    'invalid_query',
    `Use at most ${PASSWORD_LENGTH.max} characters.`,
    'password',
  ],
  ACCOUNT_DELETED: [
    'account_deleted',
    'You asked for this account to be deleted, so it cannot sign in. Its data is erased within 30 days of the request.',
  ],
  INVALID_TOKEN: ['link_expired', 'This link has expired or was used. Ask support for a new one.'],
  invalid_signature: ['link_expired', 'This page has expired. Close it and start again.'],
  INVALID_ORIGIN: [
    'wrong_origin',
    'This page was opened at an address that the server does not know as its own (PUBLIC_URL).',
  ],
  MISSING_OR_NULL_ORIGIN: ['wrong_origin', 'The request must have an Origin header.'],
};

/** Puts better-auth's refusal of a hosted form into the API's shape and the user's words. */
export function formRefusal(body) {
  const [code, message, field] = REFUSALS[body.code ?? body.error] ?? [
    'invalid_query',
    body.message ?? body.error_description,
  ];
  return new LocatorError(code, message, field && { field });
}
