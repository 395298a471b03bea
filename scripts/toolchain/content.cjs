const { execFileSync } = require('node:child_process');
const path = require('node:path');

/** Brings content/built/ up to date. Metro and Jest call this, so no way of building skips it. */
module.exports = function buildContent() {
  const script = path.join(__dirname, '../build-content.ts');
  if (!require('node:fs').existsSync(script)) return;
  execFileSync(process.execPath, [path.join(__dirname, '../run'), script], {
    cwd: path.join(__dirname, '../..'),
    stdio: 'inherit',
  });
};

if (require.main === module) module.exports();
