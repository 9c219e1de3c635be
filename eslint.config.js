const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const folders = (...names) =>
  names.flatMap((name) => [`@/${name}`, `@/${name}/**`, `**/../${name}/**`]);

const wholeLibraries = ['lodash', 'date-fns', '@expo/vector-icons'].map((name) => ({
  name,
  message: 'Import the one part that you use; the bundler keeps everything it is given.',
}));

/** Imports point down: components, hooks, services, schemas, domain. */
const layer = (folder, group) => ({
  files: [`src/${folder}/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: wholeLibraries,
        patterns: [{ group, message: `src/${folder} may not import this.` }],
      },
    ],
  },
});

const notOnPhones = (object, ...properties) =>
  properties.map((property) => ({
    object,
    property,
    message: 'Hermes lacks this, or it crashes on iOS.',
  }));

module.exports = defineConfig([
  { ignores: ['dist/', 'dist-native/', '.expo/', 'test-results/', 'coverage/'] },
  expo,
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-restricted-properties': [
        'error',
        ...notOnPhones(undefined, 'toSorted', 'formatToParts'),
        ...notOnPhones('Object', 'groupBy'),
        ...notOnPhones('Map', 'groupBy'),
        ...notOnPhones('Intl', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'),
        { object: 'Alert', property: 'alert', message: 'It does nothing on the web. Use ask().' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name="signDisplay"]', message: 'iOS lacks signDisplay.' },
      ],
    },
  },
  layer('components', folders('services')),
  layer('hooks', folders('components')),
  layer('services', folders('components', 'hooks')),
  layer('schemas', folders('components', 'hooks', 'services')),
  layer('domain', ['@/**', '../**', 'react*', 'expo*', '@expo/**', '@react*/**', 'i18next']),
  layer('{theme,i18n}', folders('components', 'hooks', 'services', 'schemas')),
  { files: ['*.js', '__tests__/**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Both libraries document their default export and also name its members.
  { rules: { 'import/no-named-as-default-member': 'off', 'import/no-named-as-default': 'off' } },
]);
