export const SUBSCRIPTION_STATUSES = ['trialing', 'active', 'past_due', 'expired', 'none'];

/** Whether an account may search. The app and the backend must agree on this. */
export function hasActiveAccess({ subscriptionStatus, trialEndsAt }, now = Date.now()) {
  if (subscriptionStatus === 'trialing') return new Date(trialEndsAt).getTime() > now;
  return subscriptionStatus === 'active' || subscriptionStatus === 'past_due';
}
