const { extractor: code } = require('@lingui/cli/api');
const { formatter } = require('@lingui/format-po');
const { extractor: systemTexts } = require('./scripts/toolchain/system-texts.cjs');

module.exports = {
  sourceLocale: 'en',
  locales: ['en', 'es', 'fr', 'de', 'pt', 'it', 'tr', 'ar'],
  catalogs: [
    {
      path: '<rootDir>/src/i18n/locales/{locale}',
      include: ['<rootDir>/src', '<rootDir>/app.json'],
      exclude: ['**/*.test.*', '**/*.d.ts'],
    },
  ],
  extractors: [code, systemTexts],
  format: formatter({ lineNumbers: false }),
};
