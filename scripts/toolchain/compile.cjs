const path = require('node:path');
const { transformSync } = require('esbuild');

const usesMacros = /['"]@lingui\/\w+\/macro['"]/;

function expandMacros(source, filename) {
  return require('@babel/core').transformSync(source, {
    filename,
    cwd: path.join(__dirname, '../..'),
    configFile: false,
    babelrc: false,
    retainLines: true,
    parserOpts: { plugins: filename.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'] },
    plugins: [['@lingui/babel-plugin-lingui-macro', { stripMessageField: false }]],
  }).code;
}

/** Compiles one file for Node. Babel is slow to load, so it only sees files with Lingui macros. */
exports.compile = (source, filename) => {
  if (filename.endsWith('.po')) return require('./catalog.cjs').compileCatalog(source);
  if (filename.endsWith('.content')) return require('./content.cjs').compileContent(filename);
  return transformSync(usesMacros.test(source) ? expandMacros(source, filename) : source, {
    loader: filename.endsWith('.tsx') ? 'tsx' : filename.endsWith('.ts') ? 'ts' : 'js',
    format: 'cjs',
    target: 'node20',
    jsx: 'automatic',
    supported: { 'dynamic-import': false },
    sourcefile: filename,
    sourcemap: 'inline',
  }).code;
};
