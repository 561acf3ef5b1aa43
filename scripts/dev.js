// Usage: npm run dev -- [--empty] [--no-phone]
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';
import {
  API_PORT,
  DATABASE_URL,
  METRO_PORT,
  MOBILE_DIRECTORY,
  PREVIEW_COMMAND,
  PREVIEW_PORT,
  PREVIEW_URL,
  SERVER_DIRECTORY,
  deriveDatabaseUrl,
  exitWithMessage,
  runPythonModule,
} from './environment.js';

const { values: options } = parseArgs({
  options: { empty: { type: 'boolean' }, 'no-phone': { type: 'boolean' } },
});
const databaseUrl = options.empty ? deriveDatabaseUrl('empty') : DATABASE_URL;
const apiUrl = `http://127.0.0.1:${API_PORT}`;

// A phone on the same network needs the API on every interface.
const apiHost = options['no-phone'] ? '127.0.0.1' : '0.0.0.0';

const api = {
  name: 'api',
  port: API_PORT,
  portVariable: 'API_PORT',
  address: `${apiUrl} (mailbox: ${apiUrl}/dev/mailbox)`,
  command: `.venv/bin/python -m dev serve --port ${API_PORT} --host ${apiHost}`,
  cwd: SERVER_DIRECTORY,
  env: { DATABASE_URL: databaseUrl },
};
const preview = {
  name: 'preview',
  port: PREVIEW_PORT,
  portVariable: 'PREVIEW_PORT',
  address: `${PREVIEW_URL}?api=${apiUrl}`,
  command: PREVIEW_COMMAND,
  cwd: MOBILE_DIRECTORY,
};
const metro = {
  name: 'metro',
  port: METRO_PORT,
  portVariable: 'METRO_PORT',
  address: `http://127.0.0.1:${METRO_PORT} (for a debug build on a phone)`,
  command: `npx react-native start --no-interactive --port ${METRO_PORT}`,
  cwd: MOBILE_DIRECTORY,
  env: { EXPO_PUBLIC_DEV_API_PORT: String(API_PORT) },
};
const servers = options['no-phone'] ? [api, preview] : [api, preview, metro];

async function requireFreePort({ port, portVariable }) {
  const listener = net.createServer().listen(port, '127.0.0.1');
  try {
    await once(listener, 'listening');
  } catch (error) {
    exitWithMessage(
      `Cannot listen on port ${port} (${error.code}). Free it or set ${portVariable}.`,
    );
  }
  await once(listener.close(), 'close');
}

// concurrently forwards Ctrl-C. In the terminal's process group a server would receive SIGINT twice,
// and uvicorn would skip its shutdown.
function spawnDetached(command, spawnOptions) {
  return spawn(command, { ...spawnOptions, shell: true, detached: true });
}

await Promise.all(servers.map(requireFreePort));
runPythonModule(['dev', 'prepare', ...(options.empty ? ['--empty'] : [])], databaseUrl);

console.log('\nStarting Cutshot. Press Ctrl-C to stop.');
for (const { name, address } of servers) {
  console.log(`  ${name.padEnd(8)} ${address}`);
}
console.log();

const { result } = concurrently(servers, {
  killOthersOn: ['failure', 'success'],
  spawn: spawnDetached,
});
await result.catch(() => process.exit(1));
