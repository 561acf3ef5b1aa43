import { StatStrip } from '../../../components';
import { formatSets, getCurrentSet } from '../matchScore';
import { getSetTarget, isDecidingSet } from '../setScore';

export function SetStrip({ match, leftSide }) {
  const { scoring, sets } = match;
  const currentSet = getCurrentSet(match);
  const stats = Array.from({ length: scoring.setCount }, (_, setIndex) => {
    const score = setIndex === currentSet.index ? currentSet.score : sets[setIndex];
    const showsTarget = isDecidingSet(scoring, setIndex) && scoring.setCount <= 3;
    return {
      label: `Set ${setIndex + 1}${showsTarget ? `, to ${getSetTarget(scoring, setIndex)}` : ''}`,
      value: score ? formatSets([score], leftSide) : '–',
      highlighted: setIndex === currentSet.index,
    };
  });
  return <StatStrip stats={stats} />;
}
