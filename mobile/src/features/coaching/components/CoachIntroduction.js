import { Avatar, Chip, Row, Stack, Text } from '../../../components';
import { SPECIALITY_LABELS } from '../coachText';
import { CertificationLine, CoachBadges } from './CoachBadges';

export function CoachIntroduction({ coach }) {
  const { user } = coach;

  return (
    <>
      <Row gap="lg">
        <Avatar name={user.displayName} photoUrl={user.photoUrl} size={84} />
        <Stack gap="xs" flex>
          <Text variant="headline">{user.displayName}</Text>
          <CertificationLine coach={coach} />
          <CoachBadges surfaces={coach.surfaces} hasTrial={coach.isTrialAvailable} />
        </Stack>
      </Row>
      <Text color="textSecondary">{coach.bio}</Text>
      <Row wrap>
        {coach.specialities.map((speciality) => (
          <Chip key={speciality} label={SPECIALITY_LABELS[speciality]} />
        ))}
      </Row>
    </>
  );
}
