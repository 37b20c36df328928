import { LocatorError } from '@land-locator/plss';
import { ApiError } from '../apiError';
import { reportError } from '../crashReports';

/** The sentence to show for a step of an import that failed. */
export function importFailure(failure) {
  if (failure instanceof ApiError || failure instanceof LocatorError) return failure.message;
  reportError(failure);
  return 'That did not work. Try again.';
}
