import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useCreateRegistrationMutation } from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { BottomSheet, Button, Notice, SegmentedControl, useToast } from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { formatOrdinal } from '../../../utils/text';
import { useLineupSelection } from '../hooks/useLineupSelection';
import { isPaidInApp } from '../registrationText';
import { AutoChargeOption } from './AutoChargeOption';
import { FeeSummary } from './FeeSummary';
import { FreeAgentForm } from './FreeAgentForm';
import { TeamChoice } from './TeamChoice';

const MODE_OPTIONS = [
  { value: 'team', label: 'With a team' },
  { value: 'freeAgent', label: 'As a free agent' },
];

function getSubmitLabel(viewer) {
  if (viewer.remainingCapacity === 0) {
    return 'Join the waitlist';
  }
  return isPaidInApp(viewer) ? 'Continue to payment' : 'Confirm registration';
}

function findDefaultTeam({ captainedTeams, lineupSize }) {
  const hasLineup = (team) =>
    team.members.filter((member) => !member.isRegistered).length >= lineupSize.minimum;
  return captainedTeams.find(hasLineup) ?? captainedTeams[0];
}

function WaitlistNotice({ viewer }) {
  const message = isPaidInApp(viewer)
    ? "Nothing is charged now. If a spot opens, we'll tell you and hold it for up to 24 hours."
    : "If a spot opens, it goes to the first in line, and we'll tell you.";
  return <Notice tone="info" icon="clock-outline" title="This event is full" message={message} />;
}

export function RegisterSheet({ event, viewer, visible, onClose }) {
  const navigation = useNavigation();
  const toast = useToast();
  const isOffline = useIsOffline();
  const [createRegistration] = useToastMutation(useCreateRegistrationMutation);
  const [selectedMode, setSelectedMode] = useState(null);
  const [teamId, setTeamId] = useState(null);
  const [allowsAutoCharge, setAllowsAutoCharge] = useState(false);

  const team = viewer.captainedTeams.find(({ id }) => id === teamId) ?? findDefaultTeam(viewer);
  const lineup = useLineupSelection(team, viewer.lineupSize);
  const mode = selectedMode ?? (viewer.isFreeAgent && !team ? 'freeAgent' : 'team');
  const canRegister = !viewer.registersTeams || (mode === 'team' && Boolean(team));
  const isWaitlist = viewer.remainingCapacity === 0;

  function openScreen(screenName, params) {
    onClose();
    navigation.navigate(screenName, params);
  }

  async function handleSubmit() {
    const teamFields = viewer.registersTeams && { teamId: team.id, lineupIds: lineup.selectedIds };
    const { data: registration } = await createRegistration({
      eventId: event.id,
      registrationCreate: { ...teamFields, allowsAutoCharge },
    });
    if (registration?.status === 'pending_payment') {
      openScreen('Checkout', { kind: 'event', purchaseId: registration.id });
    } else if (registration) {
      onClose();
      toast.showSuccess(
        registration.status === 'confirmed'
          ? "You're registered. See you on the court!"
          : `You're ${formatOrdinal(registration.waitlistPosition)} on the waitlist.`,
      );
    }
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={event.name}
      footer={
        canRegister && (
          <Button
            label={getSubmitLabel(viewer)}
            disabled={isOffline || (viewer.registersTeams && !lineup.isValid)}
            onPress={handleSubmit}
          />
        )
      }
    >
      {viewer.registersTeams ? (
        <SegmentedControl options={MODE_OPTIONS} value={mode} onChange={setSelectedMode} />
      ) : null}
      {viewer.registersTeams && mode === 'freeAgent' ? (
        <FreeAgentForm eventId={event.id} isFreeAgent={viewer.isFreeAgent} onDone={onClose} />
      ) : null}
      {canRegister && isWaitlist ? <WaitlistNotice viewer={viewer} /> : null}
      {viewer.registersTeams && mode === 'team' ? (
        <TeamChoice
          viewer={viewer}
          team={team}
          lineup={lineup}
          onSelectTeam={setTeamId}
          onOpenScreen={openScreen}
        />
      ) : null}
      {canRegister ? <FeeSummary event={event} viewer={viewer} /> : null}
      {canRegister && isWaitlist && isPaidInApp(viewer) ? (
        <AutoChargeOption
          feeCents={viewer.feeCents}
          value={allowsAutoCharge}
          onChange={setAllowsAutoCharge}
          onAddCard={() => openScreen('SavedCards')}
        />
      ) : null}
    </BottomSheet>
  );
}
