const { availableParallelism } = require('node:os');

const esmPackages = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@kingstinct',
  '@shopify',
  '@noble',
  '@hookform',
  'expo.*',
  '@expo',
  'lucide-react-native',
  'd3-.*',
  'internmap',
  'temporal-.*',
  'fast-check',
  'pure-rand',
  'standard-navigation',
];

const common = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${esmPackages.join('|')})/)`],
};

function phoneProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...common,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.phone.test.ts?(x)', `**/*.${platform}.test.ts?(x)`],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    setupFilesAfterEnv: ['<rootDir>/test/phone/setup.ts'],
  };
}

module.exports = {
  // By default Jest leaves a core idle, which on two cores is half.
  maxWorkers: Math.min(availableParallelism(), 6),
  testTimeout: 120_000,
  // A worker that has run the app holds a gigabyte, and can take longer than Jest's half a second to give it back.
  workerGracefulExitTimeout: 10_000,
  projects: [
    {
      ...common,
      displayName: 'unit',
      // Each look-up of a global is slow inside Jest's sandbox.
      sandboxInjectedGlobals: [
        'Object',
        'Math',
        'Array',
        'String',
        'Number',
        'Symbol',
        'Map',
        'Set',
        'JSON',
        'Boolean',
      ],
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['\\.(phone|ios|android)\\.test\\.'],
      transform: {
        '\\.m?[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }],
      },
    },
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
