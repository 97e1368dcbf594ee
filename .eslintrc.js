// Imports run one way. Each directory of src/ may import only the directories listed for it.
const UI_DEPENDENCIES = [
  'store',
  'services',
  'importing',
  'printing',
  'platform',
  'domain',
  'theme',
  'locales',
  'assets',
];
const ALLOWED_IMPORTS = {
  navigation: ['screens', 'components', ...UI_DEPENDENCIES],
  screens: ['navigation/routes.ts', 'components', ...UI_DEPENDENCIES],
  components: ['navigation/routes.ts', ...UI_DEPENDENCIES],
  store: ['services', 'importing', 'printing', 'platform', 'domain', 'locales'],
  services: [
    'database',
    'importing',
    'printing',
    'platform',
    'domain',
    'locales',
  ],
  database: ['platform', 'domain'],
  importing: ['domain'],
  printing: ['platform', 'domain', 'locales'],
  platform: ['domain'],
  locales: ['domain'],
  theme: [],
  domain: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(
  ([directory, allowedImports]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedImports].map(name => `./${name}`),
  }),
);

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['out/', 'coverage/', 'android/', 'ios/', '!.*.js'],
  settings: {'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js']}}},
  rules: {
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          {
            target: ['./src', './App.tsx', './index.js', './server'],
            from: ['./dev', './test'],
          },
          {
            target: ['./src/!(platform)/**', './App.tsx'],
            from: './src/platform/native',
          },
          {target: './server', from: './src', except: ['./domain']},
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['src/{domain,database,printing,importing,services}/**'],
      rules: {
        'no-restricted-imports': ['error', {paths: ['react', 'react-native']}],
      },
    },
    {
      files: ['dev/**', 'test/**', 'server/**'],
      env: {node: true, es2021: true},
    },
    {files: ['dev/**', 'test/e2e/**'], env: {browser: true}},
    {files: ['test/**'], env: {jest: true}},
  ],
};
