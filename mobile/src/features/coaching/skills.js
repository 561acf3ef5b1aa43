import { moment } from '../../utils/dates';

export const SKILL_SCORES = [1, 2, 3, 4, 5];
export const MAX_SKILL_SCORE = SKILL_SCORES.length;

export const SKILLS = [
  { key: 'serve', label: 'Serve' },
  { key: 'passing', label: 'Pass' },
  { key: 'setting', label: 'Set' },
  { key: 'attack', label: 'Attack' },
  { key: 'block', label: 'Block' },
  { key: 'defense', label: 'Defense' },
];

export function describeSkillScore({ label, score, change }) {
  const description = `${label}: ${score} out of ${MAX_SKILL_SCORE}`;
  if (change === 0) {
    return description;
  }
  return `${description}, ${change > 0 ? 'up' : 'down'} ${Math.abs(change)}`;
}

/** Returns each skill with its score in `skills` and its change since `baselineSkills`. */
export function compareSkills(skills, baselineSkills) {
  return SKILLS.map(({ key, label }) => ({
    key,
    label,
    score: skills[key],
    change: skills[key] - baselineSkills[key],
  }));
}

export function formatNoteDate(note) {
  return moment(note.sessionStartAt).format('MMMM D');
}
