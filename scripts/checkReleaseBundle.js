/**
 * Builds the release bundle of the platform named in the first argument,
 * compiles it with hermesc, and fails if it contains development code.
 */
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');
const HERMESC_DIRECTORIES = {darwin: 'osx-bin', linux: 'linux64-bin'};
const DEVELOPMENT_SOURCE =
  /^(dev|e2e|__tests__|node_modules\/(react-native-web|react-dom))\//;

const platform = process.argv[2];
const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle.js`);
const sourceMapPath = `${bundlePath}.map`;

function runCommand(command, commandArguments) {
  execFileSync(command, commandArguments, {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function buildBundle() {
  fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
}

function compileBundle() {
  const hermescPath = path.join(
    PROJECT_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_DIRECTORIES[process.platform],
    'hermesc',
  );
  // Optimization is slow and rejects no further code.
  runCommand(hermescPath, [
    '-emit-binary',
    '-O0',
    '-w',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
}

function checkSources() {
  const sources = JSON.parse(
    fs.readFileSync(sourceMapPath, 'utf8'),
  ).sources.map(source => path.relative(PROJECT_DIRECTORY, source));
  if (!sources.includes('App.tsx')) {
    throw new Error(
      `${sourceMapPath} does not list App.tsx, so its paths cannot be checked`,
    );
  }
  const developmentSources = sources.filter(source =>
    DEVELOPMENT_SOURCE.test(source),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `the ${platform} bundle contains ${developmentSources.join(', ')}`,
    );
  }
}

buildBundle();
checkSources();
compileBundle();
