const { execFileSync } = require('node:child_process');
const path = require('node:path');

/** Global setup of Jest and Playwright: compiles the dev server once, outside any test timeout. */
module.exports = function buildDevServer() {
  execFileSync('go', ['build', '-o', 'bin/countersign-dev', './dev'], {
    cwd: path.join(__dirname, '../../server'),
    stdio: 'inherit',
  });
};
