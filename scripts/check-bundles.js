// Builds the release bundles, compiles them with hermesc, and checks their modules and size.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { MOBILE_DIRECTORY, exitWithMessage, runCommand } from './environment.js';

const MAX_BYTECODE_BYTES = 7_000_000;
const FORBIDDEN_MODULE_PATH = /^dev\/|^tests\/|node_modules\/(react-native-web|react-dom)\//;
const HERMESC_PATH = path.join(
  MOBILE_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** The options match those of the Gradle and Xcode release builds. */
function buildBundle(platform, bundlePath) {
  runCommand(
    'npx',
    [
      ...['react-native', 'bundle', '--platform', platform, '--entry-file', 'index.js'],
      ...['--dev', 'false', '--minify', 'false'],
      ...['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
    ],
    { cwd: MOBILE_DIRECTORY, env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://cutshot.test' } },
  );
}

function listModulePaths(bundlePath) {
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources.map((source) => path.relative(MOBILE_DIRECTORY, source));
}

function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  const flags = ['-emit-binary', '-O', '-w', '-output-source-map'];
  runCommand(HERMESC_PATH, [...flags, '-out', bytecodePath, bundlePath]);
  return bytecodePath;
}

function checkBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  buildBundle(platform, bundlePath);

  const modulePaths = listModulePaths(bundlePath);
  if (!modulePaths.includes('App.js')) {
    exitWithMessage(`${platform}: expected App.js among the source map's module paths`);
  }
  const forbiddenPaths = modulePaths.filter((modulePath) => FORBIDDEN_MODULE_PATH.test(modulePath));
  if (forbiddenPaths.length > 0) {
    exitWithMessage(`${platform}: release bundle contains ${forbiddenPaths.join(', ')}`);
  }

  const byteCount = fs.statSync(compileBytecode(bundlePath)).size;
  if (byteCount >= MAX_BYTECODE_BYTES) {
    exitWithMessage(
      `${platform}: ${byteCount} bytes of bytecode, expected < ${MAX_BYTECODE_BYTES}`,
    );
  }
  console.log(`${platform}: ${modulePaths.length} modules, ${byteCount} bytes of bytecode`);
}

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'cutshot-bundles-'));
process.on('exit', () => fs.rmSync(outputDirectory, { recursive: true }));
checkBundle('ios', outputDirectory);
checkBundle('android', outputDirectory);
