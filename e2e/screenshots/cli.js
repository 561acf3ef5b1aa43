// Usage: npm run screenshots -- [--dev] [--sheet] [--state A,B] [--theme A] [--height N] [NAME...]
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { exitWithMessage } from '../../scripts/environment.js';
import { PHONE_VIEWPORT } from '../support/config.js';
import { writeContactSheet } from './contactSheet.js';
import { OUTPUT_DIRECTORY, STATES, THEMES, getScreenshotPath, selectEntries } from './selection.js';

function parseList(optionName, value, allowedValues) {
  const values = value.split(',');
  if (!values.every((item) => allowedValues.includes(item))) {
    exitWithMessage(`--${optionName}=${value}: expected any of ${allowedValues.join(',')}`);
  }
  return values;
}

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      dev: { type: 'boolean', default: false },
      sheet: { type: 'boolean', default: false },
      state: { type: 'string' },
      theme: { type: 'string', default: THEMES.join(',') },
      height: { type: 'string', default: String(PHONE_VIEWPORT.height) },
    },
  });
  const defaultStates = values.sheet ? 'loaded' : STATES.join(',');
  return {
    names: positionals,
    states: parseList('state', values.state ?? defaultStates, STATES),
    themes: parseList('theme', values.theme, THEMES),
    height: Number(values.height),
    usesDevServer: values.dev,
    isSheet: values.sheet,
  };
}

const options = parseOptions();
const entries = await selectEntries(options);
if (entries.length === 0) {
  exitWithMessage(`No catalog entry matches names=[${options.names}] states=[${options.states}]`);
}

const screenshotPaths = entries.flatMap(({ name, states }) =>
  states.flatMap((state) => options.themes.map((theme) => getScreenshotPath(name, state, theme))),
);
const sheetPath = path.join(OUTPUT_DIRECTORY, 'sheet.png');
for (const filePath of [...screenshotPaths, sheetPath]) {
  fs.rmSync(filePath, { force: true });
}

const { status } = spawnSync(
  'playwright',
  ['test', '--config', path.join(import.meta.dirname, 'playwright.config.js')],
  { stdio: 'inherit', env: { ...process.env, SCREENSHOT_OPTIONS: JSON.stringify(options) } },
);

const writtenPaths = screenshotPaths.filter((filePath) => fs.existsSync(filePath));
console.log(`Wrote ${writtenPaths.length} screenshots to ${OUTPUT_DIRECTORY}`);
if (options.isSheet && writtenPaths.length > 0) {
  await writeContactSheet(writtenPaths, sheetPath);
  console.log(`Wrote ${sheetPath}`);
}
process.exitCode = status ?? 1;
