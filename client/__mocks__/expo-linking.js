export const openURL = jest.fn(async () => true);
export const canOpenURL = jest.fn(async () => true);
export const openSettings = jest.fn(async () => {});
