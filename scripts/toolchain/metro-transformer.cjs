const expo = require('@expo/metro-config/babel-transformer');

function sourceOf({ filename, src }) {
  if (filename.endsWith('.po')) return require('./catalog.cjs').compileCatalog(src);
  if (filename.endsWith('.content')) return require('./content.cjs').compileContent(filename);
  return src;
}

exports.transform = (file) => expo.transform({ ...file, src: sourceOf(file) });
