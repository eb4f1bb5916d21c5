const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Shipped code must not import from dev/ or test/.',
};

const NATIVE_IMPORTS = {
  group: [
    '**/src/native/*',
    './native/*',
    '../**/native/*',
    '@notifee/react-native',
    '@react-native-community/datetimepicker',
    '@react-native-documents/picker',
    '@react-native-ml-kit/*',
    'react-native-fs',
    'react-native-gesture-handler',
    'react-native-image-picker',
    'react-native-linear-gradient',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-share',
    'react-native-vision-camera',
    'react-native-zip-archive',
  ],
  message: 'Use an adapter. Only index.js imports src/native/.',
};

const APPLICATION_IMPORTS = {
  group: ['**/services/*', '**/database/*', '**/screens/*', '**/context/*'],
  message: 'An adapter imports only libraries, types and pure modules.',
};

const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns }],
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', '!.eslintrc.js', '!.prettierrc.js'],
  overrides: [
    {
      files: ['App.tsx', 'src/**'],
      rules: restrictImports(DEVELOPMENT_IMPORTS, NATIVE_IMPORTS),
    },
    {
      files: ['src/native/**'],
      rules: restrictImports(DEVELOPMENT_IMPORTS, APPLICATION_IMPORTS),
    },
    { files: ['index.js'], rules: restrictImports(DEVELOPMENT_IMPORTS) },
    {
      files: ['App.tsx', '{src,dev}/**/*.{ts,tsx}'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    { files: ['test/**'], env: { jest: true, node: true, browser: true } },
    { files: ['dev/**'], env: { node: true, browser: true } },
  ],
};
