const fs = require('node:fs');
const Module = require('node:module');
const path = require('node:path');
const { compile } = require('./compile.cjs');

const src = path.join(__dirname, '../../src');
const resolveFilename = Module._resolveFilename;
Module._resolveFilename = (request, ...rest) =>
  resolveFilename(request.startsWith('@/') ? path.join(src, request.slice(2)) : request, ...rest);

for (const extension of ['.ts', '.tsx', '.po', '.content']) {
  require.extensions[extension] = (module, filename) =>
    module._compile(compile(fs.readFileSync(filename, 'utf8'), filename), filename, 'commonjs');
}
process.setSourceMapsEnabled(true);
require('./english.cjs');
