// Exports the production bundles to mobile/dist, and fails if one holds development or test code.
import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'mobile/dist';
const DEVELOPMENT_SOURCE_PATTERN = /\/mobile\/(dev|test)\/|\.test\.tsx?$/;

const { status } = spawnSync('npx', ['expo', 'export', '--source-maps', ...process.argv.slice(2)], {
  cwd: 'mobile',
  stdio: 'inherit',
});
if (status !== 0) process.exit(status ?? 1);

const sourceMapPaths = readdirSync(OUTPUT_DIRECTORY, { recursive: true })
  .filter((name) => name.endsWith('.map'))
  .map((name) => path.join(OUTPUT_DIRECTORY, name));
const sources = sourceMapPaths.flatMap((sourceMapPath) => JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources);
for (const sourceMapPath of sourceMapPaths) rmSync(sourceMapPath);

if (!sources.some((source) => source.endsWith('/mobile/App.tsx'))) {
  throw new Error('The source maps do not list mobile/App.tsx, so the bundles cannot be checked');
}
const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
if (developmentSources.length > 0) {
  throw new Error(`A production bundle holds development code:\n${developmentSources.join('\n')}`);
}
console.log(`None of the ${sources.length} bundled modules comes from dev/ or test/.`);
