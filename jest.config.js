export default {
  roots: ['<rootDir>/plss', '<rootDir>/server', '<rootDir>/tools'],
  testMatch: ['**/__tests__/**/*.test.js'],
  transform: {},
  testTimeout: 60_000,
};
