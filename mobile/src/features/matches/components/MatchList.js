import { PagedList, SectionHeader } from '../../../components';
import { useViewerRegistrationId } from '../hooks/useViewerRegistrationId';
import { compareByStartTime, findSideOf } from '../matchState';
import { MatchCard } from './MatchCard';

const SECTIONS = [
  { status: 'live', title: 'Live now', compare: compareByStartTime },
  { status: 'scheduled', title: 'Coming up', compare: compareByStartTime },
  {
    status: 'final',
    title: 'Results',
    compare: (first, second) => compareByStartTime(second, first),
  },
];

function buildRows(matches) {
  return SECTIONS.flatMap(({ status, title, compare }) => {
    const sectionMatches = matches.filter((match) => match.status === status).sort(compare);
    return sectionMatches.length > 0
      ? [{ id: status, sectionTitle: title }, ...sectionMatches]
      : [];
  });
}

/** Lists `matches` of the loaded draw `query`, in sections by status. */
export function MatchList({ query, matches, header, empty }) {
  const draw = query.currentData;
  const registrationId = useViewerRegistrationId(draw);

  function renderRow({ item }) {
    if (item.sectionTitle) {
      return <SectionHeader title={item.sectionTitle} />;
    }
    return (
      <MatchCard
        match={item}
        timeZone={draw.timeZone}
        viewerSide={findSideOf(item, registrationId)}
      />
    );
  }

  return (
    <PagedList
      query={query}
      items={buildRows(matches)}
      renderItem={renderRow}
      header={header}
      empty={empty}
    />
  );
}
