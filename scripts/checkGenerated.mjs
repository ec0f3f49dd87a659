// Fails when a file that is generated from openapi.yaml was stale. The file is up to date afterwards.
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = [
  'server/api/api.gen.go',
  'src/services/apiTypes.d.ts',
  'src/services/apiConstraints.json',
];

const readGeneratedFiles = () => GENERATED_PATHS.map((filePath) => readFileSync(filePath, 'utf8'));

const previousContents = readGeneratedFiles();
execSync('npm run generate', { stdio: ['ignore', 'ignore', 'inherit'] });
const currentContents = readGeneratedFiles();

const stalePaths = GENERATED_PATHS.filter(
  (_, index) => previousContents[index] !== currentContents[index],
);
if (stalePaths.length > 0) {
  console.error(
    `These files were stale and are now regenerated; commit them:\n${stalePaths.join('\n')}`,
  );
  process.exit(1);
}
