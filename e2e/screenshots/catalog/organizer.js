import { findDemoEvent } from '../../support/events.js';

/** Returns a catalog entry for the step of the editor that duplicates `eventName`. */
function buildEditorEntry(name, eventName, stepLabel, buttonName) {
  return {
    name,
    login: 'omar',
    screen: 'EventEditor',
    params: async (api) => ({ duplicateOfId: (await findDemoEvent(api, eventName)).id }),
    act: async (page) => {
      await page.getByRole('tab', { name: stepLabel }).click();
      if (buttonName) {
        await page.getByRole('button', { name: buttonName }).click();
      }
    },
  };
}

export default [
  { name: 'organizer-hub', login: 'omar', link: 'organizer' },
  { name: 'editor-basics', login: 'omar', screen: 'EventEditor', states: ['loaded', 'small'] },
  buildEditorEntry('editor-venue', 'Grass Quads League', 'Venue'),
  buildEditorEntry('editor-entries', 'Lakeside Doubles', 'Entries'),
  buildEditorEntry('editor-format', 'Lakeside Doubles', 'Format'),
  buildEditorEntry('editor-scoring', 'Lakeside Doubles', 'Format', /Pool matches/),
  buildEditorEntry('editor-review', 'Lakeside Doubles', 'Review'),
];
