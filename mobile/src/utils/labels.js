export const DIVISION_LABELS = {
  Open: 'Open',
  AA: 'AA',
  A: 'A',
  BB: 'BB',
  B: 'B',
  C: 'C',
  Novice: 'Novice',
};

export const SURFACE_LABELS = { sand: 'Sand', indoor: 'Indoor', grass: 'Grass' };

export const SKILL_LEVEL_LABELS = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

export const ROLE_LABELS = {
  player: 'Player',
  organizer: 'Organizer',
  coach: 'Coach',
  admin: 'Admin',
};

/** Converts a map of labels to the `options` of a chip group or select field. */
export function toOptions(labels) {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}
