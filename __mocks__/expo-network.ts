export const addNetworkStateListener = jest.fn(() => ({ remove: jest.fn() }));
