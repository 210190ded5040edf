const { builtinModules } = require('node:module');

const forbid = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns }],
});
const workspaces = (...names) => ({
  group: names.flatMap((name) => [
    `@weather-prep/${name}`,
    `**/${name}/src/**`,
  ]),
  message: 'Imports run app → core ← server, and only tests know the stand-in.',
});
const nativeModules = {
  group: [
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/netinfo',
    'react-native-background-fetch',
    'react-native-device-info',
    'react-native-geolocation-service',
    'react-native-get-random-values',
    'react-native-localize',
    'react-native-modal-datetime-picker',
    'react-native-permissions',
  ],
  message: 'Native modules are imported only in platform/.',
};

module.exports = {
  root: true,
  env: { es2022: true },
  parser: '@typescript-eslint/parser',
  extends: [
    'eslint:recommended',
    'plugin:@typescript-eslint/recommended',
    'prettier',
  ],
  ignorePatterns: [
    'node_modules',
    'dist',
    'app/android',
    'app/ios',
    '!.eslintrc.cjs',
  ],
  rules: {
    eqeqeq: ['error', 'always', { null: 'ignore' }],
    '@typescript-eslint/consistent-type-imports': [
      'error',
      { disallowTypeAnnotations: false },
    ],
    '@typescript-eslint/no-unused-vars': [
      'error',
      { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
    ],
    '@typescript-eslint/explicit-function-return-type': [
      'error',
      { allowExpressions: true },
    ],
  },
  overrides: [
    {
      files: ['core/src/**'],
      rules: {
        ...forbid(workspaces('app', 'server', 'standin'), {
          group: [
            'react',
            'react-*',
            'node:*',
            ...builtinModules.map((name) => `/${name}`),
          ],
          message: 'core is pure: no React and no Node.',
        }),
        'no-restricted-syntax': [
          'error',
          {
            selector:
              "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
            message: 'core has no clock: take `now` as an argument.',
          },
        ],
      },
    },
    { files: ['server/src/**'], rules: forbid(workspaces('app', 'standin')) },
    { files: ['standin/src/**'], rules: forbid(workspaces('app', 'server')) },
    {
      files: ['app/**/*.{ts,tsx}'],
      plugins: ['react', 'react-hooks', 'react-native'],
      rules: {
        'react/jsx-key': 'error',
        'react-hooks/rules-of-hooks': 'error',
        'react-hooks/exhaustive-deps': 'error',
        'react-native/no-inline-styles': 'error',
        'react-native/no-color-literals': 'error',
        'react-native/no-unused-styles': 'error',
      },
      settings: { react: { version: 'detect' } },
    },
    {
      files: ['app/App.tsx', 'app/src/**'],
      rules: forbid(workspaces('server', 'standin'), nativeModules),
    },
    {
      files: ['app/src/platform/**'],
      rules: forbid(workspaces('server', 'standin')),
    },
    {
      files: [
        '*.js',
        '*.cjs',
        '*.mjs',
        '**/test/**',
        '**/__tests__/**',
        'app/e2e/**',
      ],
      env: { node: true, jest: true },
      rules: {
        '@typescript-eslint/explicit-function-return-type': 'off',
        '@typescript-eslint/no-require-imports': 'off',
      },
    },
  ],
};
