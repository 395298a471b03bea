const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const folders = {
  plants: 'plants',
  problems: 'plant-problems',
  animals: 'animals',
  diseases: 'animal-diseases',
};
const isCompiledContent = /\.compiledContent ?= ?JSON\.parse\(/;

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));

const readSources = () =>
  mapValues(folders, (name) => {
    const folder = path.join(__dirname, '../../content', name);
    const files = fs.readdirSync(folder).filter((file) => file.endsWith('.yaml'));
    return Object.fromEntries(
      files
        .sort()
        .map((file) => [path.parse(file).name, fs.readFileSync(path.join(folder, file), 'utf8')]),
    );
  });

const digestOf = (sources) =>
  createHash('sha1')
    .update(JSON.stringify(sources))
    .update(fs.readFileSync(__filename))
    .digest('hex');

function parseEntry(source, file) {
  try {
    return require('yaml').parse(source);
  } catch (error) {
    throw new Error(`content/${file}.yaml: ${error.message}`);
  }
}

let parsed;

/** Every entry as written, by kind and id. Parsing takes seconds, so it is kept until a file changes. */
function readContent() {
  const sources = readSources();
  const digest = digestOf(sources);
  if (parsed?.digest !== digest) {
    const content = mapValues(sources, (entries, kind) =>
      mapValues(entries, (source, id) => parseEntry(source, `${folders[kind]}/${id}`)),
    );
    parsed = { digest, content };
  }
  return parsed.content;
}

/** English names go with the facts, because search finds them in every language. */
const factsOf = ({ text, ...facts }, id) => ({
  id,
  ...facts,
  ...(text.en.synonyms && { englishNames: [text.en.name, ...text.en.synonyms] }),
});

/** The module that `facts.content` or `LANGUAGE.content` stands for. */
function compileContent(filename) {
  const part = path.parse(filename).name;
  const pick = part === 'facts' ? factsOf : (entry) => entry.text[part];
  const json = JSON.stringify(mapValues(readContent(), (entries) => mapValues(entries, pick)));
  return `exports.compiledContent = JSON.parse(${JSON.stringify(json)});`;
}

/** Metro keys its cache by a file's own text, which here says nothing of the YAML behind it. */
function withoutContent(store) {
  const set = store.set.bind(store);
  store.set = async (key, value) => {
    if (!isCompiledContent.test(value?.output?.[0]?.data?.code ?? '')) await set(key, value);
  };
  return store;
}

module.exports = {
  readContent,
  compileContent,
  withoutContent,
  // These two make this file a Jest transformer.
  process: (_source, filename) => ({ code: compileContent(filename) }),
  getCacheKey: (_source, filename) => `${path.parse(filename).name}${digestOf(readSources())}`,
};
