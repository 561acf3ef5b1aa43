/** Returns the division of `ratings` with the most matches, or undefined if there are none. */
export function findMainDivision(ratings = []) {
  return [...ratings].sort((first, second) => second.matchCount - first.matchCount)[0]?.division;
}
