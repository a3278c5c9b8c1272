// These packages ship ES modules or untranspiled source to React Native.
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@sentry',
  '@?expo',
  'lucide-react-native',
  'standard-navigation',
];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{app,test}/**/*.test.tsx'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/test/support/app/setup-phone-tests.ts'],
  };
}

/** `.test.ts` files run once on Node; `.test.tsx` files run under both phone presets. */
module.exports = {
  testTimeout: 30_000,
  // A worker with a larger heap can take longer to exit than the 500 ms that Jest allows.
  workerIdleMemoryLimit: '512MB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{app,dev,server,test}/**/*.test.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
