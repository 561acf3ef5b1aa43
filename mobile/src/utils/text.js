const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd' };

export function pluralize(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatOrdinal(number) {
  const isTeen = Math.floor(number / 10) % 10 === 1;
  return `${number}${(!isTeen && ORDINAL_SUFFIXES[number % 10]) || 'th'}`;
}

/** Lowercases `text`, removes accents and apostrophes, and reduces separators to one space. */
function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’.]/g, '')
    .replace(/[\s,-]+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Whether every word of `query` occurs in `text`, ignoring case and accents. */
export function matchesSearch(text, query) {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(query)
    .split(' ')
    .every((word) => normalizedText.includes(word));
}
