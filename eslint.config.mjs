import hooks from 'eslint-plugin-react-hooks';
import typescript from 'typescript-eslint';

const hermesLacks = ['toSorted', 'toReversed', 'toSpliced'].map((property) => ({ property }));

export default [
  { ignores: ['dist', 'bin', 'android', 'ios', '.expo', 'test-results'] },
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
];
