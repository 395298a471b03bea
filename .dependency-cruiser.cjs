const floors = [['core'], ['store', 'device', 'i18n'], ['engine', 'ui'], ['screens'], ['app']];

const onlyDown = floors.flatMap((floor, level) =>
  floor.map((folder) => ({
    name: `${folder}-imports-only-lower-floors`,
    severity: 'error',
    from: { path: `^src/${folder}/` },
    to: { path: `^src/(${floors.slice(level).flat().join('|')})/`, pathNot: `^src/${folder}/` },
  })),
);

module.exports = {
  forbidden: [
    ...onlyDown,
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'features-stay-apart',
      severity: 'error',
      from: { path: '^src/screens/([^/]+)/' },
      to: { path: '^src/screens/', pathNot: '^src/screens/($1|shared)/' },
    },
  ],
  options: { includeOnly: '^src/', exclude: '\\.test\\.', tsConfig: { fileName: 'tsconfig.json' } },
};
