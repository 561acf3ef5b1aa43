// Fails if openapi.json, the API client or the migrations differ from what the source generates.
import fs from 'node:fs';
import path from 'node:path';
import {
  ROOT_DIRECTORY,
  deriveDatabaseUrl,
  exitWithMessage,
  runCommand,
  runPythonModule,
} from './environment.js';

const GENERATED_FILES = [
  'server/openapi.json',
  'mobile/src/api/generatedApi.js',
  'mobile/src/api/generatedApi.d.ts',
];

function readProjectFile(file) {
  return fs.readFileSync(path.join(ROOT_DIRECTORY, file), 'utf8');
}

const previousContents = GENERATED_FILES.map(readProjectFile);
runCommand('npm', ['run', '--silent', 'generate:api'], { cwd: ROOT_DIRECTORY });
const staleFiles = GENERATED_FILES.filter(
  (file, index) => readProjectFile(file) !== previousContents[index],
);
if (staleFiles.length > 0) {
  exitWithMessage(`Regenerated stale files; commit them: ${staleFiles.join(', ')}`);
}

const databaseUrl = deriveDatabaseUrl('migrations');
runPythonModule(['dev', 'prepare', '--reset', '--empty'], databaseUrl);
runPythonModule(['alembic', 'check'], databaseUrl);
console.log('openapi.json, the API client and the migrations are current.');
