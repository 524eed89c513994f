process.env.TZ = 'Asia/Kolkata';

const pathAliases = { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' };
const emulatorTestDirectories = ['<rootDir>/test/rules/', '<rootDir>/test/integration/'];
const deviceDirectory = '<rootDir>/src/device/';

/** Name prefixes of the packages that are published as ES modules, JSX or Flow. */
const untranspiledPackages = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'gifted-charts-core',
  'jest-expo',
  'lucide-react-native',
  'nativewind',
  'react-error-boundary',
  'react-native',
  'standard-navigation',
];

const nodeProject = {
  testEnvironment: 'node',
  moduleNameMapper: pathAliases,
  transform: { '\\.ts$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
};

function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', `${deviceDirectory}**/*.test.ts`],
    moduleNameMapper: { '\\.css$': '<rootDir>/test/setup/emptyModule.ts', ...pathAliases },
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join('|')})`],
    // No test uses snapshots, and loading the preset's resolver makes Babel transform its own plugins.
    snapshotResolver: undefined,
    setupFilesAfterEnv: ['<rootDir>/test/setup/nativeModules.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', deviceDirectory, ...emulatorTestDirectories],
    },
    createPhoneProject('android'),
    createPhoneProject('ios'),
    {
      ...nodeProject,
      displayName: 'emulator',
      testMatch: emulatorTestDirectories.map((directory) => `${directory}**/*.test.ts`),
    },
  ],
};
