import path from 'node:path';
import { defineConfig } from '@playwright/test';
import which from 'which';
import {
  MOBILE_DIRECTORY,
  PREVIEW_COMMAND,
  PREVIEW_URL,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  deriveDatabaseUrl,
} from '../../scripts/environment.js';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const SERVER_START_TIMEOUT_MS = 600_000;

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export function getLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH. Set CHROMIUM_PATH.`);
  }
  return { executablePath, args: ['--disable-background-networking', '--disable-gpu'] };
}

function defineApiServer(apiPort, { suffix, hasDemoData }) {
  const prepareCommand = `.venv/bin/python -m dev prepare --reset ${hasDemoData ? '' : '--empty'}`;
  return {
    name: 'api',
    command: `${prepareCommand} && .venv/bin/python -m dev serve --port ${apiPort}`,
    cwd: SERVER_DIRECTORY,
    env: { DATABASE_URL: deriveDatabaseUrl(suffix) },
    url: `http://127.0.0.1:${apiPort}/health`,
    timeout: SERVER_START_TIMEOUT_MS,
  };
}

const previewServer = {
  name: 'preview',
  command: PREVIEW_COMMAND,
  cwd: MOBILE_DIRECTORY,
  // Waiting for the bundle keeps the first build out of the first test's timeout.
  url: `${PREVIEW_URL}index.bundle?platform=web&dev=true`,
  reuseExistingServer: true,
  timeout: SERVER_START_TIMEOUT_MS,
};

/** Without `database`, no API server is started: one must already listen on `apiPort`. */
export function createPlaywrightConfig({ testMatch, apiPort, database }) {
  return defineConfig({
    testDir: path.join(ROOT_DIRECTORY, 'e2e'),
    testMatch,
    outputDir: path.join(ROOT_DIRECTORY, 'test-results', String(apiPort)),
    // Tests share the API server's clock.
    workers: 1,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 180_000,
    expect: { timeout: 20_000 },
    webServer: database ? [defineApiServer(apiPort, database), previewServer] : previewServer,
    use: {
      baseURL: `http://127.0.0.1:${apiPort}`,
      launchOptions: getLaunchOptions(),
      viewport: PHONE_VIEWPORT,
      locale: 'en-US',
      timezoneId: 'America/New_York',
      colorScheme: 'dark',
      actionTimeout: 30_000,
      navigationTimeout: 120_000,
      screenshot: 'only-on-failure',
    },
  });
}
