/** Fails if the server has an unreachable function. deadcode itself exits with 0. */
const {execFileSync} = require('node:child_process');

const report = execFileSync('go', ['tool', 'deadcode', '-test', './...'], {
  cwd: 'server',
  encoding: 'utf8',
});

if (report !== '') {
  throw new Error(`The server has unreachable functions:\n${report}`);
}
