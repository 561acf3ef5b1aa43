import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useUpdateAutoChargeMutation } from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { BottomSheet, Card, ListGroup, ListRow, Text } from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { useExitActions } from '../hooks/useExitActions';
import { describeRefundPolicy, formatPlayerNames, isPaidInApp } from '../registrationText';
import { AutoChargeOption } from './AutoChargeOption';
import { LineupEditor } from './LineupEditor';
import { RegistrationBadges } from './RegistrationBadges';

function EntrySummary({ event, viewer }) {
  const { registration } = viewer;
  const isRefundExtended = viewer.refundCents > 0 && new Date(viewer.refundDeadline) < new Date();

  return (
    <Card variant="inset">
      <Text variant="cardTitle">{registration.name}</Text>
      {registration.teamId && registration.players.length > 0 ? (
        <Text color="textSecondary">{formatPlayerNames(registration.players)}</Text>
      ) : null}
      <RegistrationBadges registration={registration} />
      {registration.paidCents > 0 && !viewer.hasStarted ? (
        <Text variant="meta" color="textSecondary">
          {isRefundExtended
            ? 'The event was moved, so you can cancel for a full refund until it starts.'
            : describeRefundPolicy(viewer, event.timeZone)}
        </Text>
      ) : null}
    </Card>
  );
}

export function ManageSheet({ event, viewer, visible, onClose }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const userId = useCurrentUser().id;
  const exitActions = useExitActions(event, viewer);
  const [updateAutoCharge] = useToastMutation(useUpdateAutoChargeMutation);
  const [isEditingLineup, setIsEditingLineup] = useState(false);
  const { registration } = viewer;
  const captainedTeam = viewer.captainedTeams.find(({ id }) => id === registration.teamId);
  const canAutoCharge =
    registration.status === 'waitlisted' &&
    registration.userId === userId &&
    isPaidInApp(registration);

  function openScreen(screenName, params) {
    onClose();
    navigation.navigate(screenName, params);
  }

  async function runExitAction(action) {
    onClose();
    await action.run();
  }

  if (isEditingLineup && captainedTeam) {
    return (
      <BottomSheet visible={visible} onClose={onClose} title={registration.name}>
        <LineupEditor
          registration={registration}
          team={captainedTeam}
          size={viewer.lineupSize}
          onDone={() => setIsEditingLineup(false)}
        />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet visible={visible} onClose={onClose} title="Your entry">
      <EntrySummary event={event} viewer={viewer} />
      {canAutoCharge ? (
        <AutoChargeOption
          feeCents={registration.feeCents}
          value={registration.allowsAutoCharge}
          onChange={(allowsAutoCharge) =>
            updateAutoCharge({
              registrationId: registration.id,
              autoChargeUpdate: { allowsAutoCharge },
            })
          }
          onAddCard={() => openScreen('SavedCards')}
        />
      ) : null}
      <ListGroup>
        {captainedTeam && !registration.isWithdrawn ? (
          <ListRow
            icon="account-edit-outline"
            title="Change the lineup"
            disabled={isOffline}
            onPress={() => setIsEditingLineup(true)}
          />
        ) : null}
        {registration.teamId ? (
          <ListRow
            icon="account-group-outline"
            title="View team"
            onPress={() => openScreen('TeamDetail', { teamId: registration.teamId })}
          />
        ) : null}
        {exitActions.map((action) => (
          <ListRow
            key={action.label}
            icon={action.icon}
            title={action.label}
            disabled={isOffline}
            onPress={() => runExitAction(action)}
            destructive
            hideIndicator
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
