import { useState } from 'react';

import { api, useGetRegistrationSummaryQuery } from '../../../api/generatedApi';
import { usePagedList } from '../../../api/usePagedList';
import { ActionSheet, IconButton, PagedList, Screen, SkeletonList } from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { useSocketRoom } from '../../../services/socket';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';
import { AnnouncementSheet } from '../../organizer/components/AnnouncementSheet';
import { GuestSheet } from '../components/GuestSheet';
import { RegistrationFilters } from '../components/RegistrationFilters';
import { RegistrationRow } from '../components/RegistrationRow';
import { ReplaceSheet } from '../components/ReplaceSheet';
import { useOrganizerActions } from '../hooks/useOrganizerActions';
import { useRegistrationExport } from '../hooks/useRegistrationExport';

const PAGE_SIZE = 50;

export function RegistrationsScreen({ route }) {
  const { eventId } = route.params;
  const isOffline = useIsOffline();
  const [status, setStatus] = useState('active');
  const [search, setSearch] = useState('');
  const [sheetName, setSheetName] = useState(null);
  const [selectedRegistration, setSelectedRegistration] = useState(null);
  const { currentData: summary } = useGetRegistrationSummaryQuery({ eventId });
  const query = usePagedList(api.endpoints.listRegistrations, {
    eventId,
    status,
    search: useDebouncedValue(search.trim()),
    limit: PAGE_SIZE,
  });
  const exportRegistrations = useRegistrationExport(eventId);
  const listActions = useOrganizerActions({
    eventId,
    isFinished: summary?.isFinished,
    onReplace: () => setSheetName('replace'),
  });
  useSocketRoom('event', eventId);

  const canAddGuests = summary && !summary.isFinished && !isOffline;
  const getSheetProps = (name) => ({
    visible: sheetName === name,
    onClose: () => setSheetName(null),
  });

  function openActions(registration) {
    setSelectedRegistration(registration);
    setSheetName('registration');
  }

  function clearFilters() {
    setStatus('active');
    setSearch('');
  }

  const noEntriesState = {
    icon: 'clipboard-account-outline',
    title: 'Nobody has registered yet',
    message: 'Share the event, or add the people who signed up with you directly.',
    action: canAddGuests
      ? { label: 'Add walk-ups', onPress: () => setSheetName('guests') }
      : undefined,
  };
  const noMatchesState = {
    icon: 'magnify',
    title: 'No entries match',
    action: { label: 'Show all', onPress: clearFilters },
  };

  return (
    <Screen
      title="Registrations"
      subtitle={summary?.eventName}
      scroll={false}
      padded={false}
      actions={
        <>
          <IconButton
            icon="account-plus-outline"
            label="Add walk-ups"
            disabled={!canAddGuests}
            onPress={() => setSheetName('guests')}
          />
          <IconButton
            icon="dots-horizontal"
            label="More"
            disabled={!summary || isOffline}
            onPress={() => setSheetName('menu')}
          />
        </>
      }
    >
      <PagedList
        grouped
        query={query}
        header={
          summary && (
            <RegistrationFilters
              summary={summary}
              status={status}
              onChangeStatus={setStatus}
              search={search}
              onChangeSearch={setSearch}
            />
          )
        }
        renderItem={({ item }) => (
          <RegistrationRow
            registration={item}
            onOpenActions={listActions(item).length > 0 ? () => openActions(item) : null}
          />
        )}
        skeleton={<SkeletonList variant="row" count={6} />}
        empty={status === 'active' && !search ? noEntriesState : noMatchesState}
      />
      <ActionSheet
        {...getSheetProps('menu')}
        actions={[
          {
            label: 'Send an announcement',
            icon: 'bullhorn-outline',
            onPress: () => setSheetName('announcement'),
          },
          { label: 'Export as CSV', icon: 'file-download-outline', onPress: exportRegistrations },
        ]}
      />
      <AnnouncementSheet {...getSheetProps('announcement')} eventId={eventId} />
      <GuestSheet
        {...getSheetProps('guests')}
        eventId={eventId}
        registersTeams={summary?.registersTeams}
      />
      {selectedRegistration ? (
        <ActionSheet
          {...getSheetProps('registration')}
          title={selectedRegistration.name}
          actions={listActions(selectedRegistration)}
        />
      ) : null}
      {selectedRegistration?.isDrawn ? (
        <ReplaceSheet
          key={selectedRegistration.id}
          {...getSheetProps('replace')}
          registration={selectedRegistration}
        />
      ) : null}
    </Screen>
  );
}
