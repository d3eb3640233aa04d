const { execFileSync } = require('node:child_process');
const path = require('node:path');

const { SERVER_BINARY_PATH } = require('./DevServer');

/** Compiles the development server once, before Jest or Playwright starts its workers. */
module.exports = function buildServer() {
  const serverDirectory = path.join(__dirname, '../../server');
  execFileSync('go', ['build', '-o', SERVER_BINARY_PATH, './dev'], { cwd: serverDirectory, stdio: 'inherit' });
};
