export const getStringAsync = jest.fn(async () => '');
export const setStringAsync = jest.fn(async () => true);
