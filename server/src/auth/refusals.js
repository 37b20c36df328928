import { invalidQuery, LocatorError } from '#plss';
import { PURGE_AFTER_DAYS } from '../services/accounts.js';

const REFUSALS = {
  INVALID_EMAIL_OR_PASSWORD: ['wrong_credentials', 'That email and password do not match.'],
  USER_ALREADY_EXISTS_USE_ANOTHER_EMAIL: [
    'email_taken',
    'That email already has an account. Sign in, or choose a new password if it is your email.',
    'email',
  ],
  FAILED_TO_CREATE_USER: ['unavailable', 'The account could not be created. Try again.'],
  EMAIL_BEING_ERASED: [
    'email_taken',
    `That email's account is being deleted. The email is free again within ${PURGE_AFTER_DAYS} days, or sooner if you ask support.`,
    'email',
  ],
  NOT_THE_PASSWORD: ['wrong_credentials', "That is not this account's password.", 'password'],
  ACCOUNT_DELETED: [
    'account_deleted',
    'You asked for this account to be deleted, so it cannot sign in. Its data is erased within 30 days of the request.',
  ],
  INVALID_TOKEN: ['link_expired', 'This link has expired or was used. Ask for a new one.'],
  invalid_signature: ['link_expired', 'This page has expired. Close it and start again.'],
  INVALID_ORIGIN: [
    'wrong_origin',
    'This page was opened at an address that the server does not know as its own (PUBLIC_URL).',
  ],
  MISSING_OR_NULL_ORIGIN: ['wrong_origin', 'The request must have an Origin header.'],
};

export function refusal(name) {
  const [code, message, field] = REFUSALS[name];
  return new LocatorError(code, message, field && { field });
}

/** Puts better-auth's refusal of a hosted form into the API's shape and the user's words. */
export function formRefusal(body) {
  const name = body.code ?? body.error;
  return name in REFUSALS ? refusal(name) : invalidQuery(body.message ?? body.error_description);
}
