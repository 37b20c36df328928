import { format } from 'date-fns/format';

const longDate = (time) => format(time, 'MMMM d, yyyy');

function trialWording({ trialEndsAt }, ended) {
  return {
    state: ended ? 'Trial ended' : 'Free trial',
    dateLabel: ended ? 'Ended on' : 'Trial ends',
    date: longDate(trialEndsAt),
  };
}

/** An account's standing in words: `{state, dateLabel, date}`. `date` is null where none is known. */
export function describeAccess(profile, ended) {
  const { subscriptionStatus, currentPeriodEnd } = profile;
  const neverPaid =
    subscriptionStatus === 'trialing' || (subscriptionStatus === 'none' && !currentPeriodEnd);
  if (neverPaid) return trialWording(profile, ended);

  const date = currentPeriodEnd ? longDate(currentPeriodEnd) : null;
  if (ended) return { state: 'Subscription expired', dateLabel: 'Ended on', date };
  const state = subscriptionStatus === 'past_due' ? 'Payment past due' : 'Subscribed';
  return { state, dateLabel: 'Current period ends', date };
}
