import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';
import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';

/** Each placeholder of a message, with the forms that it has if it is a plural. */
function placeholders(message: string): Map<string, string[] | null> {
  const found = new Map<string, string[] | null>();
  const walk = (tokens: unknown): void => {
    for (const [name, type, forms] of Array.isArray(tokens) ? tokens.filter(Array.isArray) : []) {
      if (type === 'plural') found.set(name, Object.keys(forms));
      else if (!found.has(name)) found.set(name, null);
      if (typeof forms === 'object') Object.values(forms).forEach(walk);
    }
  };
  walk(compileMessageOrThrow(message));
  return found;
}

function faultOf(english: string, translation: string | undefined, locale: string) {
  if (!translation) return 'is not translated';
  const [source, target] = [placeholders(english), placeholders(translation)];
  if ([...source.keys()].sort().join() !== [...target.keys()].sort().join())
    return 'has other placeholders than the English';
  const rules = new Intl.PluralRules(locale);
  const needed = [1, 2, 3, 11, 100].map((count) => rules.select(count));
  for (const [name, forms] of source) {
    const own = target.get(name);
    if ((forms || own) && !needed.every((form) => own?.includes(form)))
      return 'lacks a plural form';
  }
}

async function check() {
  const config = getConfig();
  for (const catalog of await getCatalogs(config)) {
    const messages = await catalog.collect();
    if (!messages) throw new Error('The messages could not be extracted');
    for (const locale of config.locales.filter((it) => it !== config.sourceLocale)) {
      const translations = await catalog.read(locale);
      for (const [id, { message = id }] of Object.entries(messages)) {
        const fault = faultOf(message, translations?.[id]?.translation, locale);
        if (!fault) continue;
        console.error(`${locale}: "${message}" ${fault}`);
        process.exitCode = 1;
      }
    }
  }
}

void check();
