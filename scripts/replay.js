// Usage: npm run -s replay -- [--live] FILE...
import fs from 'node:fs';
import path from 'node:path';
import { runPythonModule } from './environment.js';

// npm runs scripts in the package root and stores the caller's directory in INIT_CWD.
const callerDirectory = process.env.INIT_CWD ?? process.cwd();

function resolveFileArgument(argument) {
  const filePath = path.resolve(callerDirectory, argument);
  return fs.existsSync(filePath) ? filePath : argument;
}

runPythonModule(['dev.replay', ...process.argv.slice(2).map(resolveFileArgument)]);
