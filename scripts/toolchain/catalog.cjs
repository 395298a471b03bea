const { formatter } = require('@lingui/format-po');
const { compileMessageOrThrow } = require('@lingui/message-utils/compileMessage');

/**
 * Turns a .po file into a module that exports `messages`. English stays in place in the code, so
 * an entry that is untranslated, or reads the same as the English, is left out.
 */
exports.compileCatalog = (po) => {
  const entries = Object.entries(formatter().parse(po, {}))
    .filter(([, entry]) => !entry.obsolete && entry.translation)
    .filter(([, entry]) => entry.translation !== entry.message)
    .map(([id, entry]) => [id, compileMessageOrThrow(entry.translation)]);
  const json = JSON.stringify(Object.fromEntries(entries));
  return `exports.messages = JSON.parse(${JSON.stringify(json)});`;
};
