const { readFileSync } = require('node:fs');
const { formatter } = require('@lingui/format-po');
const { locales, sourceLocale } = require('../lingui.config');
const { systemTexts } = require('./toolchain/system-texts.cjs');

function translated(texts, locale) {
  const po = readFileSync(require.resolve(`../src/i18n/locales/${locale}.po`), 'utf8');
  const entries = Object.values(formatter().parse(po, {}));
  const translate = (text) => entries.find((it) => it.message === text)?.translation || text;
  return Object.fromEntries(Object.entries(texts).map(([key, text]) => [key, translate(text)]));
}

/** Gives iOS the permission texts in each language. Android words its own. */
module.exports = (config) => {
  const texts = systemTexts(config);
  const ios = (locale) => (locale === sourceLocale ? texts : translated(texts, locale));
  config.locales = Object.fromEntries(locales.map((locale) => [locale, { ios: ios(locale) }]));
  config.ios.infoPlist = { ...config.ios.infoPlist, CFBundleLocalizations: locales };
  return config;
};
