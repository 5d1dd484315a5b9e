// Tests state local times, so they need one time zone on every machine.
process.env.TZ = 'Europe/London';

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/{domain,content,data,release}/**/*.test.ts'],
  transform: {
    '\\.tsx?$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: [
          '@babel/plugin-transform-modules-commonjs',
          '@babel/plugin-transform-dynamic-import',
        ],
      },
    ],
  },
};

module.exports = { projects: [nodeProject], testTimeout: 60_000 };
