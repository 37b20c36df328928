import { phone } from '../__tests__/support/phone';

export const maybeCompleteAuthSession = () => {};
export const openBrowserAsync = jest.fn(async () => ({ type: 'opened' }));
export const openAuthSessionAsync = jest.fn(async (url) => phone.useHostedPage(url));
