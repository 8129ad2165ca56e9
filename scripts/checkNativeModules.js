/** Fails unless every native dependency is autolinked and passes codegen on both platforms. */
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const {dependencies} = require('../package.json');

const PLATFORMS = ['android', 'ios'];

const config = JSON.parse(execFileSync('react-native', ['config']));
const nativeLibraries = Object.keys(dependencies).filter(
  name =>
    name !== 'react-native' && fs.existsSync(`node_modules/${name}/android`),
);

for (const platform of PLATFORMS) {
  const unlinkedLibraries = nativeLibraries.filter(
    name => !config.dependencies[name]?.platforms[platform],
  );
  if (unlinkedLibraries.length > 0) {
    throw new Error(
      `not autolinked on ${platform}: ${unlinkedLibraries.join(', ')}`,
    );
  }

  execFileSync('node', [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=build/codegen/${platform}`,
  ]);
}
