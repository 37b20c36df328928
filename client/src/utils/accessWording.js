import { format } from 'date-fns/format';

const longDate = (time) => (time ? format(time, 'MMMM d, yyyy') : null);

export const isPaying = ({ subscriptionStatus, subscriptionWaiting }) =>
  ['active', 'past_due'].includes(subscriptionStatus) || Boolean(subscriptionWaiting);

/** An account's standing in words: `{state, dateLabel, date}`. `date` is null where none is known. */
export function describeAccess(profile, ended, now) {
  const { subscriptionStatus, trialEndsAt, currentPeriodEnd } = profile;
  const onTrial =
    subscriptionStatus === 'trialing' || (subscriptionStatus === 'none' && !currentPeriodEnd);
  const end = onTrial ? trialEndsAt : currentPeriodEnd;

  if (ended) {
    // Access that was cut short did not end on the day that had been planned.
    const date = Date.parse(end) <= now ? longDate(end) : null;
    return { state: onTrial ? 'Trial ended' : 'Subscription expired', dateLabel: 'Ended on', date };
  }
  if (onTrial) return { state: 'Free trial', dateLabel: 'Trial ends', date: longDate(end) };
  const state = subscriptionStatus === 'past_due' ? 'Payment past due' : 'Subscribed';
  return { state, dateLabel: 'Current period ends', date: longDate(end) };
}
