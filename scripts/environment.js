import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

export const API_PORT = Number(process.env.API_PORT ?? 8000);
export const METRO_PORT = Number(process.env.METRO_PORT ?? 8081);
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8082);
export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgresql://localhost/cutshot_dev';

export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}/dev/preview/`;
/** Runs in MOBILE_DIRECTORY. */
export const PREVIEW_COMMAND = `npx react-native start --no-interactive --config dev/preview/metro.config.js --host 127.0.0.1 --port ${PREVIEW_PORT}`;

/** Returns DATABASE_URL with `_${suffix}` appended to the database name. */
export function deriveDatabaseUrl(suffix) {
  const url = new URL(DATABASE_URL);
  url.pathname += `_${suffix}`;
  return url.href;
}

export function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

/** Runs a command with inherited standard streams, and exits with its status if it fails. */
export function runCommand(command, commandArguments, options) {
  const { error, status } = spawnSync(command, commandArguments, { stdio: 'inherit', ...options });
  if (error) {
    exitWithMessage(`Cannot run ${command}: ${error.message}`);
  }
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

/** Runs `python -m` in the server's virtual environment. */
export function runPythonModule(moduleArguments, databaseUrl = DATABASE_URL) {
  if (spawnSync(PYTHON_PATH, ['-c', 'import uvicorn']).status !== 0) {
    exitWithMessage(
      'Python packages are missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements.lock',
    );
  }
  runCommand(PYTHON_PATH, ['-m', ...moduleArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}
