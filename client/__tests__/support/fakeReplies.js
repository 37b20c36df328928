import { LocatorError } from '@land-locator/plss';

export const ok = (data) => ({ status: 200, data });

export const refusal = (status, code, message, details) => ({
  status,
  data: new LocatorError(code, message, details).toJSON(),
});
