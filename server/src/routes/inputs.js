import express from 'express';
import { z } from 'zod';
import { LocatorError } from '#plss';
import { PASSWORD_LENGTH } from '../auth/passwords.js';

const MAX_EMAIL_LENGTH = 254;
const EMAIL_ERROR = 'must be an address such as name@example.com';

export const smallJsonBody = express.json({ limit: '16kb' });

export const jsonObject = (fields) => z.object(fields, 'must be a JSON object');

export const text = z.string('must be text');

export const email = text
  .trim()
  .toLowerCase()
  .pipe(z.email(EMAIL_ERROR).max(MAX_EMAIL_LENGTH, EMAIL_ERROR));

export const password = text
  .min(1, 'is required')
  .max(PASSWORD_LENGTH.max, `must be at most ${PASSWORD_LENGTH.max} characters`);

export const newPassword = password.min(
  PASSWORD_LENGTH.min,
  `must be at least ${PASSWORD_LENGTH.min} characters`,
);

/** An ISO time, as milliseconds. A clock set before 1970 counts as 1970. */
export const time = z.iso
  .datetime({ offset: true, error: 'must be an ISO time such as 2030-05-01T14:00:00Z' })
  .transform((iso) => Math.max(0, Date.parse(iso)));

/** The checked value, or an `invalid_query` that names the first field at fault. */
export function readInput(schema, value) {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  const field = path.join('.') || 'body';
  throw new LocatorError(
    'invalid_query',
    `The ${field.replace('newPassword', 'new password')} ${message}`,
    { field },
  );
}
