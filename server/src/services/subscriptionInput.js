import { z } from 'zod';
import { SUBSCRIPTION_STATUSES } from '#plss';

const LAST_TIME = '9999-12-31T23:59:59.999Z';
const END_ERROR = 'must be a date such as 2030-05-01, or an ISO time';

export const subscriptionStatus = z.enum(
  SUBSCRIPTION_STATUSES,
  `must be one of ${SUBSCRIPTION_STATUSES.join(', ')}`,
);

// A bare date becomes noon UTC, which shows as that same date in every American time zone.
export const periodEnd = z
  .string(END_ERROR)
  .transform((text) => (text.includes('T') ? text : `${text}T12:00:00Z`))
  .pipe(z.iso.datetime({ offset: true, error: END_ERROR }))
  .transform(Date.parse)
  .refine((time) => time >= 0 && time <= Date.parse(LAST_TIME), END_ERROR)
  .transform((time) => new Date(time).toISOString());
