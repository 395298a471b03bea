module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // English stays beside its code: it loads with the screen that shows it and needs no catalog.
    plugins: [['@lingui/babel-plugin-lingui-macro', { stripMessageField: false }]],
    // Jest has no import() of its own.
    env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  };
};
