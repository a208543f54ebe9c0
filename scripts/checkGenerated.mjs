// Regenerates the OpenAPI document and the API client, and fails if that changed them.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SERVER_EXPORT_PATHS = [
  'backend/openapi.json',
  'mobile/src/constants/limits.generated.json',
  'mobile/test/transitions.generated.json',
];
const CLIENT_DIRECTORY = 'mobile/src/services/api/generated';

function readGeneratedFiles() {
  const clientPaths = readdirSync(CLIENT_DIRECTORY, { recursive: true })
    .filter((name) => name.endsWith('.ts'))
    .map((name) => path.join(CLIENT_DIRECTORY, name));
  const filePaths = [...SERVER_EXPORT_PATHS, ...clientPaths];
  return new Map(filePaths.map((filePath) => [filePath, readFileSync(filePath, 'utf8')]));
}

const previousFiles = readGeneratedFiles();
execSync('npm run generate:api', { stdio: 'inherit' });
const stalePaths = [...readGeneratedFiles()]
  .filter(([filePath, content]) => previousFiles.get(filePath) !== content)
  .map(([filePath]) => filePath);

if (stalePaths.length > 0) {
  console.error(`These files were stale and have been regenerated; commit them:\n${stalePaths.join('\n')}`);
  process.exit(1);
}
