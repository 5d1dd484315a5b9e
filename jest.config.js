// Tests state local times, so they need one time zone on every machine.
process.env.TZ = 'Europe/London';

const MODULE_PLUGINS = [
  require.resolve('@babel/plugin-transform-modules-commonjs'),
  require.resolve('@babel/plugin-transform-dynamic-import'),
];

/** Packages that ship untranspiled source or ES modules only. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/react-native-skia',
  '@wuba',
  'echarts',
  'zrender',
  'lucide-react-native',
  'mingo',
];

const nodeProject = {
  displayName: 'node',
  testEnvironment: '<rootDir>/test/support/node-environment.js',
  testMatch: ['<rootDir>/test/{domain,content,data,release}/**/*.test.ts'],
  transform: {
    '\\.tsx?$': [
      'babel-jest',
      {
        configFile: false,
        presets: [require.resolve('@babel/preset-typescript')],
        plugins: MODULE_PLUGINS,
      },
    ],
  },
};

function createPhoneProject(platform) {
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // Jest ignores the `react-native` field through which Metro finds this module's worklets.
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [
      'react-native/Libraries/Core/setUpGlobals',
      'react-native-gesture-handler/jestSetup',
      'react-native-unistyles/mocks',
      '@shopify/react-native-skia/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/phone-setup.ts'],
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    // Skia's environment omits these, and packages would resolve to their browser builds.
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    testMatch: ['<rootDir>/test/screens/**/*.test.{ts,tsx}'],
    transform: {
      // Plain ES modules need only their imports rewritten, which is much faster than the preset.
      '(\\.mjs|node_modules.(echarts|zrender|mingo).*\\.js)$': [
        'babel-jest',
        { configFile: false, plugins: MODULE_PLUGINS },
      ],
      // The app's own source goes through the React Compiler, as it does in a build.
      '^(?!.*node_modules).*\\.tsx?$': [
        'babel-jest',
        { caller, plugins: [require.resolve('@babel/plugin-transform-dynamic-import')] },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/(react-native-[a-z]+/plugin|@react-native/babel-preset)/',
    ],
  };
}

module.exports = {
  projects: [nodeProject, createPhoneProject('ios'), createPhoneProject('android')],
  maxWorkers: '100%',
  testTimeout: 120_000,
};
