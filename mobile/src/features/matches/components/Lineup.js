import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Avatar, ListGroup, ListRow, SectionHeader, Stack } from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { RatingChangeBadge } from '../../rankings/components/RatingChangeBadge';
import { getSide } from '../matchState';
import { LineupSheet } from './LineupSheet';

export function Lineup({ match, side, lineup, division }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isOffline = useIsOffline();
  const [isEditing, setIsEditing] = useState(false);
  const sideName = getSide(match, side).name;

  if (lineup.players.length === 0) {
    return null;
  }
  const editAction = {
    label: 'Edit',
    accessibilityLabel: `Edit lineup of ${sideName}`,
    disabled: isOffline,
    onPress: () => setIsEditing(true),
  };

  return (
    <Stack gap="sm">
      <SectionHeader
        variant="overline"
        title={sideName}
        action={lineup.canEdit ? editAction : undefined}
      />
      <ListGroup>
        {lineup.players.map(({ userId, displayName, ratingChange }) => (
          <ListRow
            key={userId}
            leading={<Avatar name={displayName} size={36} highlighted={userId === user.id} />}
            title={displayName}
            trailing={ratingChange === null ? null : <RatingChangeBadge change={ratingChange} />}
            onPress={() => navigation.navigate('PlayerRating', { userId, division })}
          />
        ))}
      </ListGroup>
      {lineup.canEdit && (
        <LineupSheet
          visible={isEditing}
          onClose={() => setIsEditing(false)}
          match={match}
          side={side}
          lineup={lineup}
        />
      )}
    </Stack>
  );
}
