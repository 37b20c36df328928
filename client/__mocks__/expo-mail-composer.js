export const isAvailableAsync = jest.fn(async () => true);
export const composeAsync = jest.fn(async () => ({ status: 'sent' }));
