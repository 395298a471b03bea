const transformer = '<rootDir>/scripts/toolchain/jest-transformer.cjs';
const content = { '\\.content$': '<rootDir>/scripts/toolchain/content.cjs' };
const esmPackages = 'd3-[a-z-]+|internmap|uuid|@formatjs|@exodus|saxen|worker-f';

const shared = {
  roots: ['src', 'server', 'scripts', 'tests', 'content', 'bench']
    .filter((folder) => require('node:fs').existsSync(`${__dirname}/${folder}`))
    .map((folder) => `<rootDir>/${folder}`),
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFiles: ['<rootDir>/scripts/toolchain/english.cjs'],
};

const node = {
  ...shared,
  testEnvironment: 'node',
  transform: { ...content, '\\.(tsx?|po)$': transformer, '/node_modules/.+\\.m?js$': transformer },
  transformIgnorePatterns: [`/node_modules/(?!(${esmPackages})/)`],
};

function phone(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [packages, ...otherIgnored] = preset.transformIgnorePatterns;
  return {
    ...preset,
    ...shared,
    displayName: platform,
    testMatch: ['**/*.native.test.ts?(x)'],
    transform: { ...preset.transform, ...content, '\\.po$': transformer },
    transformIgnorePatterns: [
      packages.replace('(?!(', `(?!(${esmPackages}|@shopify/flash-list|`),
      ...otherIgnored,
    ],
    moduleNameMapper: { ...preset.moduleNameMapper, ...shared.moduleNameMapper },
    setupFiles: [...preset.setupFiles, ...shared.setupFiles],
    setupFilesAfterEnv: ['<rootDir>/tests/support/phone-setup.ts'],
  };
}

const field = { ...node, displayName: 'field', testMatch: ['<rootDir>/tests/field/**/*.test.ts'] };
const unit = {
  ...node,
  displayName: 'node',
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: ['\\.native\\.test\\.', '<rootDir>/tests/field/'],
};

module.exports = {
  testTimeout: 60_000,
  // The default leaves one of two cores idle.
  maxWorkers: '100%',
  // Field tests read data that is not in the repository, so they run only where it is named.
  projects: [unit, phone('ios'), phone('android'), ...(process.env.FIELD_DATA ? [field] : [])],
};
