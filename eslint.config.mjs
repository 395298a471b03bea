import lingui from 'eslint-plugin-lingui';
import hooks from 'eslint-plugin-react-hooks';
import typescript from 'typescript-eslint';

const hermesLacks = ['toSorted', 'toReversed', 'toSpliced'].map((property) => ({ property }));
// What Hermes' Intl lacks, or has on one of the two phones only.
const intlLacks = ['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map(
  (property) => ({ object: 'Intl', property }),
);

export default [
  { ignores: ['dist', 'bin', 'android', 'ios', '.expo', 'test-results', 'bench/out', 'bench/bare/dist'] },
  ...typescript.configs.recommended,
  { files: ['**/*.{js,cjs}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
  {
    files: ['src/**'],
    plugins: { hooks },
    rules: {
      'hooks/rules-of-hooks': 'error',
      'hooks/exhaustive-deps': 'error',
      'no-restricted-properties': [
        'error',
        ...hermesLacks,
        ...intlLacks,
        { object: 'Map', property: 'groupBy' },
        { object: 'Object', property: 'groupBy' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(left|right|(margin|padding|border)(Left|Right).*)$/]',
          message: 'Lay out with start and end.',
        },
      ],
    },
  },
  {
    files: ['src/{app,screens,ui,engine,i18n,core}/**'],
    // These hold words that are read or are proper names, rather than words that are shown.
    ignores: [
      '**/*.test.*',
      'src/core/import/{*-words,vocabulary}.ts',
      'src/core/languages.ts',
      'src/screens/encyclopedia/sources.ts',
    ],
    plugins: { lingui },
    rules: {
      'lingui/t-call-in-function': 'error',
      'lingui/no-unlocalized-strings': [
        'error',
        {
          // Names in code, paths and SVG outlines are no words; errors are for developers.
          ignore: [
            '^[^A-Z ][^ ]*$',
            '^[^a-z]*$',
            '^[Mm][0-9 .,-]',
            '^(0 |matrix|translate|pragma |PRODID:|UID:)',
            '^(Id|Name|Tag|Sco|Mac|[A-Za-z]+Error)$',
          ],
          ignoreFunctions: [
            'Error',
            'DamagedDatabaseError',
            'Markup',
            'RegExp',
            'super',
            'console.*',
            'later',
          ],
        },
      ],
    },
  },
];
