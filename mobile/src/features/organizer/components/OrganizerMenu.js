import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ActionSheet, IconButton } from '../../../components';
import { isEventActive } from '../../events/eventState';
import { useEventLifecycle } from '../hooks/useEventLifecycle';
import { AnnouncementSheet } from './AnnouncementSheet';

export function OrganizerMenu({ event, variant }) {
  const navigation = useNavigation();
  const { completeEvent, cancelEvent, deleteDraft } = useEventLifecycle(event);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const isActive = isEventActive(event);
  const isDraft = event.status === 'draft';

  function createScreenAction(label, icon, screenName, params = { eventId: event.id }) {
    return { label, icon, onPress: () => navigation.navigate(screenName, params) };
  }

  const actions = [
    (isActive || isDraft) && createScreenAction('Edit event', 'pencil-outline', 'EventEditor'),
    !isDraft && createScreenAction('Registrations', 'account-group-outline', 'Registrations'),
    isActive && event.format && createScreenAction('Seeds and draw', 'tournament', 'DrawPreview'),
    isActive &&
      !event.format &&
      createScreenAction('Record a match', 'scoreboard-outline', 'PickupMatch'),
    isActive &&
      event.drawPublishedAt &&
      createScreenAction('Court board', 'view-grid-outline', 'CourtBoard'),
    !isDraft && {
      label: 'Send an announcement',
      icon: 'bullhorn-outline',
      onPress: () => setOpenSheet('announcement'),
    },
    createScreenAction('Duplicate', 'content-copy', 'EventEditor', { duplicateOfId: event.id }),
    event.status === 'in_progress' && {
      label: 'Complete event',
      icon: 'flag-checkered',
      onPress: completeEvent,
    },
    isActive && { label: 'Cancel event', icon: 'cancel', destructive: true, onPress: cancelEvent },
    isDraft && {
      label: 'Delete draft',
      icon: 'trash-can-outline',
      destructive: true,
      onPress: deleteDraft,
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="Manage event"
        variant={variant}
        onPress={() => setOpenSheet('actions')}
      />
      <ActionSheet
        visible={openSheet === 'actions'}
        onClose={closeSheet}
        title="Manage event"
        actions={actions}
      />
      <AnnouncementSheet
        eventId={event.id}
        visible={openSheet === 'announcement'}
        onClose={closeSheet}
      />
    </>
  );
}
