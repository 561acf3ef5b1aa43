// Usage: node scripts/python.js MODULE [ARGUMENT...]
import { runPythonModule } from './environment.js';

runPythonModule(process.argv.slice(2));
