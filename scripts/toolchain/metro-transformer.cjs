const expo = require('@expo/metro-config/babel-transformer');

exports.transform = (file) =>
  expo.transform(
    file.filename.endsWith('.po')
      ? { ...file, src: require('./catalog.cjs').compileCatalog(file.src) }
      : file,
  );
