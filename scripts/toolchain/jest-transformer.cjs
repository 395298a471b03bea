const { compile } = require('./compile.cjs');

exports.process = (source, filename) => ({ code: compile(source, filename) });
