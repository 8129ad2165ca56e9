/** Regenerates the API code, and fails if that changes it. */
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');

const GENERATED_FILES = [
  'server/internal/api/api.gen.go',
  'src/services/generatedApi.ts',
];

const readFile = filePath => fs.readFileSync(filePath, 'utf8');

const previousContents = GENERATED_FILES.map(readFile);
execFileSync('npm', ['run', '--silent', 'generate'], {stdio: 'inherit'});
const staleFiles = GENERATED_FILES.filter(
  (filePath, index) => readFile(filePath) !== previousContents[index],
);

if (staleFiles.length > 0) {
  throw new Error(
    `${staleFiles.join(' and ')} did not match server/openapi.yaml; commit the regenerated code`,
  );
}
