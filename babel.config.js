const { buildSettings } = require('./scripts/buildSettings');

const inlineBuildSettings = [
  'transform-inline-environment-variables',
  { include: Object.keys(buildSettings) },
];

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  // Jest reads the settings at run time, since its cache ignores the environment.
  env: {
    development: { plugins: [inlineBuildSettings] },
    production: { plugins: [inlineBuildSettings] },
  },
};
