import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const ban = (regex, message) => ({ regex, message });
const TOOLING = ban('(^|/)(dev|test)/', 'Nothing that ships may import dev/ or test/.');
const DEVICE = ban('/device/', 'Only an entry point imports device services. Take them from the context.');
const IO = ban(
  '^(axios|@react-native-(community|async-storage)/.*|expo-(sqlite|print|sharing|mail-composer|clipboard|location|file-system|keep-awake|crypto))$',
  'Only utils/device imports I/O libraries.',
);
const UI = ban('^(react|expo|@expo)|/(components|hooks|context|app)/', 'This layer runs in plain Node.');
const layers = (names) => ban(`/(${names})/`, 'Imports point one way: see docs/architecture.md.');

const restrict = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const PLAIN = [TOOLING, DEVICE, IO, UI];

export default defineConfig(
  globalIgnores(['build', 'android', 'ios', '**/.expo']),
  expo,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-named-as-default-member': 'off',
    },
  },

  restrict(['{app,components,context,hooks,styles}/**'], TOOLING, DEVICE, IO),
  restrict(['utils/**/*.js'], ...PLAIN),
  restrict(['utils/{rules,input}/**'], ...PLAIN, layers('run|present|storage')),
  restrict(['utils/run/**'], ...PLAIN, layers('present|storage')),
  restrict(['utils/present/**'], ...PLAIN, layers('run|storage')),
  restrict(['index.js', 'utils/device/**'], TOOLING),
  {
    files: ['utils/{rules,run,present,storage,input}/**'],
    rules: {
      'no-restricted-globals': ['error', 'setTimeout', 'setInterval', 'performance', 'fetch', 'crypto'],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now' },
        { object: 'Math', property: 'random' },
      ],
    },
  },

  { files: ['{dev,test}/**/*.{js,cjs}', '*.config.*'], languageOptions: { globals: globals.node } },
  { files: ['test/{logic,phone}/**'], languageOptions: { globals: globals.jest } },
);
