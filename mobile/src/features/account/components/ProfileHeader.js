import { useNavigation } from '@react-navigation/native';
import { useGetPlayerRatingsQuery } from '../../../api/generatedApi';
import { Avatar, Badge, Row, Stack, StatStrip, Text, Touchable } from '../../../components';
import { ROLE_LABELS } from '../../../utils/labels';
import { formatCity } from '../../auth/components/CityPicker';

/** The user's standing in the division where they have played most. Hidden until they are rated. */
function RatingSummary({ userId }) {
  const navigation = useNavigation();
  const { data } = useGetPlayerRatingsQuery({ userId });
  const [mainRating] = [...(data?.ratings ?? [])].sort((a, b) => b.matchCount - a.matchCount);
  if (!mainRating) {
    return null;
  }
  const { division, rating, rank, matchCount } = mainRating;

  return (
    <Touchable
      label={`Your rating: ${rating} in division ${division}`}
      onPress={() => navigation.navigate('PlayerRating', { userId, division })}
    >
      <StatStrip
        stats={[
          { label: 'Rating', value: rating.toLocaleString('en-US'), highlighted: true },
          { label: 'Division', value: division },
          { label: 'Rank', value: rank ? `#${rank}` : '–' },
          { label: 'Matches', value: matchCount },
        ]}
      />
    </Touchable>
  );
}

export function ProfileHeader({ user }) {
  return (
    <Stack gap="lg">
      <Row gap="lg">
        <Avatar name={user.displayName} photoUrl={user.photoUrl} size={80} highlighted />
        <Stack gap="xs" flex>
          <Text variant="headline" numberOfLines={2}>
            {user.displayName}
          </Text>
          <Text variant="meta" color="textSecondary">
            @{user.username} · {formatCity(user.homeCity)}
          </Text>
          <Row gap="xs" wrap>
            {user.roles.map((role) => (
              <Badge key={role} label={ROLE_LABELS[role]} tone="accent" />
            ))}
          </Row>
        </Stack>
      </Row>
      <RatingSummary userId={user.id} />
    </Stack>
  );
}
