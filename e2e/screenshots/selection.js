import fs from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../scripts/environment.js';

const CATALOG_DIRECTORY = path.join(import.meta.dirname, 'catalog');
const STATES_WITH_DATA = ['loaded', 'offline', 'small'];

export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
export const STATES = [...STATES_WITH_DATA, 'loading', 'empty', 'failed'];
export const THEMES = ['dark', 'light'];

export function getScreenshotPath(name, state, theme) {
  return path.join(OUTPUT_DIRECTORY, `${name}.${state}.${theme}.png`);
}

async function loadCatalogFile(fileName) {
  const { default: entries } = await import(path.join(CATALOG_DIRECTORY, fileName));
  return entries.map((entry) => ({
    feature: path.basename(fileName, '.js'),
    // Actions operate on loaded content, and signed-out screens request none.
    states: entry.act || !entry.login ? STATES_WITH_DATA : STATES,
    ...entry,
  }));
}

function matchesAnyName(entry, names) {
  return names.some((name) => entry.feature === name || entry.name.startsWith(name));
}

/** Returns the catalog entries that match `names`, each limited to `states`. */
export async function selectEntries({ names, states }) {
  const catalogs = await Promise.all(fs.readdirSync(CATALOG_DIRECTORY).map(loadCatalogFile));
  return catalogs
    .flat()
    .filter((entry) => names.length === 0 || matchesAnyName(entry, names))
    .map((entry) => ({ ...entry, states: states.filter((state) => entry.states.includes(state)) }))
    .filter((entry) => entry.states.length > 0);
}
