import { phone } from '../__tests__/support/phone';

export const openURL = jest.fn(async () => true);
export const canOpenURL = jest.fn(async () => true);
export const openSettings = jest.fn(async () => {});
export const getLinkingURL = () => phone.launchUrl;
