export default {
  roots: ['<rootDir>/plss', '<rootDir>/locator', '<rootDir>/server', '<rootDir>/tools'],
  testMatch: ['**/__tests__/**/*.test.js'],
  transform: {},
  testTimeout: 60_000,
};
