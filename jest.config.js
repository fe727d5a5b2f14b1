const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify',
  '@gorhom',
  '@scure',
  '@noble',
];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/react-native-worklets/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** `*.phone.test` files run once per platform with React Native loaded. */
function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/__tests__/**/*.phone.test.ts?(x)'],
    transform: { '\\.mjs$': 'babel-jest' },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/__tests__/**/*.test.[jt]s'],
      testPathIgnorePatterns: ['/node_modules/', '\\.phone\\.test\\.'],
      transform: { '\\.m?[jt]sx?$': 'babel-jest', '\\.wav$': '<rootDir>/dev/node/assetTransformer.js' },
    },
    createPhoneProject('android'),
    createPhoneProject('ios'),
  ],
};
