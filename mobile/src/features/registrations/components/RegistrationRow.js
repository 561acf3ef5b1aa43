import { useUpdateAttendanceMutation } from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { Countdown, IconButton, Row, Stack, Text } from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { getEntrySubtitle } from './EntryRow';
import { RegistrationBadges } from './RegistrationBadges';

function CheckInButton({ registration }) {
  const isOffline = useIsOffline();
  const [updateAttendance, { isLoading }] = useToastMutation(useUpdateAttendanceMutation);
  const { id, name, isCheckedIn } = registration;

  return (
    <IconButton
      icon={isCheckedIn ? 'check-bold' : 'account-check-outline'}
      variant={isCheckedIn ? 'accent' : 'default'}
      label={isCheckedIn ? `Undo check-in of ${name}` : `Check in ${name}`}
      disabled={isOffline || isLoading}
      onPress={() =>
        updateAttendance({ registrationId: id, attendanceUpdate: { isCheckedIn: !isCheckedIn } })
      }
    />
  );
}

export function RegistrationRow({ registration, onOpenActions }) {
  const isOffline = useIsOffline();
  const subtitle = getEntrySubtitle(registration);

  return (
    <Row gap="xs" padding="md">
      <Stack gap="xs" flex>
        <Stack gap={null}>
          <Text variant="cardTitle" numberOfLines={2}>
            {registration.name}
          </Text>
          {subtitle ? (
            <Text variant="meta" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        <RegistrationBadges registration={registration} />
        {registration.paymentDueAt ? (
          <Row>
            <Countdown deadline={registration.paymentDueAt} />
          </Row>
        ) : null}
      </Stack>
      {registration.status === 'confirmed' ? <CheckInButton registration={registration} /> : null}
      {onOpenActions ? (
        <IconButton
          icon="dots-horizontal"
          variant="plain"
          label={`Options for ${registration.name}`}
          disabled={isOffline}
          onPress={onOpenActions}
        />
      ) : null}
    </Row>
  );
}
