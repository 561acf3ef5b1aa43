import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { usePreviewDrawQuery } from '../../../api/generatedApi';
import {
  Button,
  ContentTabs,
  EmptyState,
  Notice,
  QueryState,
  Screen,
  SectionHeader,
} from '../../../components';
import { pluralize } from '../../../utils/text';
import { hasPoolStage } from '../../events/eventState';
import { Bracket } from '../../matches/components/Bracket';
import { usePublishDraw } from '../hooks/usePublishDraw';
import { useShowDraw } from '../hooks/useShowDraw';
import { indexByRegistrationId, listPoolIds, listSeededIds } from '../seeding';
import { DrawStats } from './DrawStats';
import { MatchPreviewList } from './MatchPreviewList';
import { PoolEditor } from './PoolEditor';
import { SeedList } from './SeedList';

function listTabOptions(event) {
  return [
    { value: 'seeds', label: 'Seeds' },
    event.format === 'pool_play' && { value: 'pools', label: 'Pools' },
    !hasPoolStage(event) && { value: 'bracket', label: 'Bracket' },
    { value: 'schedule', label: 'Schedule' },
  ].filter(Boolean);
}

/** A redraw starts from the published seeds and pools. */
function getInitialSeeding(event, publishedDraw) {
  if (!publishedDraw.isPublished) {
    return {};
  }
  return {
    registrationIds: listSeededIds(publishedDraw),
    pools: event.format === 'pool_play' ? listPoolIds(publishedDraw) : undefined,
  };
}

function SeedsTab({ query, event, registrationIds, onChange }) {
  const { draw, ratings, openHolds } = query.currentData;
  const entriesById = indexByRegistrationId(draw.entries);
  const sortByRating = () =>
    onChange([...registrationIds].sort((first, second) => ratings[second] - ratings[first]));

  return (
    <SeedList
      query={query}
      entries={registrationIds.map((id) => ({
        ...entriesById[id],
        detail: `Rating ${ratings[id].toLocaleString('en-US')}`,
      }))}
      onChange={onChange}
      header={
        <>
          <DrawStats summary={draw.summary} startAt={event.startAt} timeZone={event.timeZone} />
          {openHolds.length > 0 && (
            <Notice
              tone="warning"
              title="Not paid yet, so not in the draw"
              message={openHolds.map((hold) => hold.name).join(', ')}
            />
          )}
          <SectionHeader
            title={pluralize(registrationIds.length, 'seed')}
            action={{ label: 'Sort by rating', onPress: sortByRating }}
          />
        </>
      }
    />
  );
}

function PreviewFallback({ query, eventId }) {
  const navigation = useNavigation();

  if (query.error?.code !== 'too_few_entries') {
    return <QueryState query={query} padded />;
  }
  return (
    <EmptyState
      icon="account-group-outline"
      title="Not enough entries yet"
      message="Only confirmed entries are drawn. You can approve entries or add walk-ups."
      action={{
        label: 'Open registrations',
        onPress: () => navigation.navigate('Registrations', { eventId }),
      }}
    />
  );
}

export function SeedingReview({ event, publishedDraw }) {
  const [editedSeeding, setEditedSeeding] = useState(null);
  const [tab, setTab] = useState('seeds');
  const seeding = editedSeeding ?? getInitialSeeding(event, publishedDraw);
  const previewQuery = usePreviewDrawQuery({ eventId: event.id, drawPreviewRequest: seeding });
  const publishDraw = usePublishDraw(event);
  const showDraw = useShowDraw(event.id, editedSeeding !== null);

  // The previous preview stays on screen while the next one loads.
  const preview = previewQuery.error ? undefined : previewQuery.data;
  const query = { ...previewQuery, currentData: preview };
  const screenProps = {
    title: publishedDraw.isPublished ? 'Redraw' : 'Make the draw',
    subtitle: event.name,
    scroll: false,
    padded: false,
  };

  if (previewQuery.error?.code === 'seeding_outdated') {
    return (
      <Screen {...screenProps}>
        <EmptyState
          icon="account-sync-outline"
          title="The entries have changed"
          message="Someone joined or left since these seeds were set."
          action={{ label: 'Seed again', onPress: () => setEditedSeeding({}) }}
        />
      </Screen>
    );
  }
  if (!preview) {
    return (
      <Screen {...screenProps}>
        <PreviewFallback query={query} eventId={event.id} />
      </Screen>
    );
  }

  const registrationIds = seeding.registrationIds ?? listSeededIds(preview.draw);

  async function handlePublish() {
    if (await publishDraw({ ...seeding, registrationIds }, preview.openHolds)) {
      showDraw(hasPoolStage(event) ? 'pools' : 'bracket');
    }
  }

  return (
    <Screen
      {...screenProps}
      belowHeader={<ContentTabs options={listTabOptions(event)} value={tab} onChange={setTab} />}
      footer={<Button label="Publish the draw" onPress={handlePublish} />}
    >
      {tab === 'seeds' && (
        <SeedsTab
          query={query}
          event={event}
          registrationIds={registrationIds}
          onChange={(ids) => setEditedSeeding({ registrationIds: ids })}
        />
      )}
      {tab === 'pools' && (
        <PoolEditor
          query={query}
          draw={preview.draw}
          pools={seeding.pools ?? listPoolIds(preview.draw)}
          onChange={(pools) => setEditedSeeding({ registrationIds, pools })}
        />
      )}
      {tab === 'bracket' && <Bracket draw={preview.draw} />}
      {tab === 'schedule' && <MatchPreviewList query={query} draw={preview.draw} />}
    </Screen>
  );
}
