import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useGetCourtQuery } from '../../../api/generatedApi';
import { Button, ContentTabs, QueryState, Screen } from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { BlocksTab } from '../components/editor/BlocksTab';
import { BookingsTab } from '../components/editor/BookingsTab';
import { ConflictSheet } from '../components/editor/ConflictSheet';
import { CourtFormFields } from '../components/editor/CourtFormFields';
import { PhotosTab } from '../components/editor/PhotosTab';
import { useCourtForm } from '../hooks/useCourtForm';

const TABS = [
  { value: 'details', label: 'Details' },
  { value: 'photos', label: 'Photos', Component: PhotosTab },
  { value: 'bookings', label: 'Bookings', Component: BookingsTab },
  { value: 'blocks', label: 'Blocked', Component: BlocksTab },
];

function CourtEditor({ court, initialTab = 'details' }) {
  const isOffline = useIsOffline();
  const [tab, setTab] = useState(initialTab);
  // The form lives here, above the tabs, so that switching tabs keeps unsaved edits.
  const { form, saveCourt, sheetProps } = useCourtForm(court);
  const { Component: TabContent } = TABS.find(({ value }) => value === tab);
  const screenProps = {
    title: court ? 'Edit court' : 'Add a court',
    subtitle: court?.name,
    offlineMessage: "You're offline. Changes need a connection.",
    belowHeader: court && <ContentTabs options={TABS} value={tab} onChange={setTab} />,
  };

  if (TabContent) {
    return (
      <Screen {...screenProps} scroll={false} padded={false}>
        <TabContent court={court} />
      </Screen>
    );
  }
  return (
    <Screen
      {...screenProps}
      footer={
        <Button
          label={court ? 'Save changes' : 'Add court'}
          disabled={isOffline}
          onPress={saveCourt}
        />
      }
    >
      <CourtFormFields control={form.control} isNew={!court} />
      <ConflictSheet {...sheetProps} timeZone={court?.timeZone} />
    </Screen>
  );
}

export function CourtEditorScreen({ route }) {
  const { courtId, tab } = route.params ?? {};
  const query = useGetCourtQuery(courtId ? { courtId } : skipToken);

  if (courtId && !query.currentData) {
    return (
      <Screen title="Edit court">
        <QueryState query={query} />
      </Screen>
    );
  }
  return <CourtEditor key={courtId} court={query.currentData} initialTab={tab} />;
}
