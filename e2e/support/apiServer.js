import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect } from '@playwright/test';
import { SERVER_DIRECTORY, deriveDatabaseUrl } from '../../scripts/environment.js';

/** Starts another API process on the tests' database, and returns the function that kills it. */
export async function startApiServer(port) {
  const child = spawn('.venv/bin/python', ['-m', 'dev', 'serve', '--port', String(port)], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: deriveDatabaseUrl('e2e') },
    stdio: 'inherit',
  });
  const exitPromise = once(child, 'exit');
  await expect(() => fetch(`http://127.0.0.1:${port}/health`)).toPass();

  return async function killServer() {
    child.kill('SIGKILL');
    await exitPromise;
  };
}
