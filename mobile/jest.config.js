const project = (platform) => {
  const preset = `jest-expo/${platform}`;
  return {
    preset,
    displayName: platform,
    testMatch: ['<rootDir>/tests/**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
    transformIgnorePatterns: [
      '/node_modules/(?!(.*react-native|@react-navigation|@?expo|@shopify|standard-navigation))',
    ],
  };
};

// React Query's timers outlive a test, and would keep Jest waiting.
module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 60_000,
  forceExit: true,
};
