import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ListGroup, ListRow } from '../../../components';
import { OrganizerRequestSheet } from './OrganizerRequestSheet';
import { SettingsSection } from './SettingsSection';

const ROLE_TEXTS = {
  organizer: {
    icon: 'clipboard-text-outline',
    granted: { title: 'Organizer Hub', subtitle: 'Your events, entries and scores' },
    available: { title: 'Become an organizer', subtitle: 'Run games, tournaments and leagues' },
    pending: { title: 'Organizer request', subtitle: "In review. We'll let you know." },
  },
  coach: {
    icon: 'whistle-outline',
    granted: { title: 'Coach Hub', subtitle: 'Your hours, sessions and players' },
    available: { title: 'Become a coach', subtitle: 'Get certified and take bookings' },
    pending: { title: 'Coach application', subtitle: 'Add your certification, or check on it' },
  },
};

/** Returns the ListRow props that show where `user` stands with `role`. */
function describeRole(user, role) {
  const { icon, granted, available, pending } = ROLE_TEXTS[role];
  const request = user.roleRequests.find((candidate) => candidate.role === role);
  if (user.roles.includes(role)) {
    return { icon, ...granted };
  }
  if (request?.status === 'pending') {
    return { icon, ...pending, tone: 'warning', subtitleColor: 'warning' };
  }
  if (request?.status === 'rejected') {
    const subtitle = `Declined: ${request.decisionReason}`;
    return { icon, title: available.title, subtitle, tone: 'error', subtitleColor: 'error' };
  }
  return { icon, ...available };
}

export function RoleSection({ user }) {
  const navigation = useNavigation();
  const [isRequestOpen, setIsRequestOpen] = useState(false);

  function handleOrganizerPress() {
    if (user.roles.includes('organizer')) {
      navigation.navigate('OrganizerHub');
    } else {
      setIsRequestOpen(true);
    }
  }

  return (
    <SettingsSection title="Organize and coach">
      <ListGroup>
        <ListRow {...describeRole(user, 'organizer')} onPress={handleOrganizerPress} />
        <ListRow {...describeRole(user, 'coach')} onPress={() => navigation.navigate('CoachHub')} />
        {user.roles.includes('admin') && (
          <ListRow
            icon="shield-check-outline"
            title="Admin Review"
            subtitle="Requests, reports and courts"
            onPress={() => navigation.navigate('AdminReview')}
          />
        )}
      </ListGroup>
      <OrganizerRequestSheet visible={isRequestOpen} onClose={() => setIsRequestOpen(false)} />
    </SettingsSection>
  );
}
