import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  useDisbandTeamMutation,
  useRemoveTeamMemberMutation,
  useResetShareCodeMutation,
  useUpdateTeamMemberMutation,
} from '../../../api/generatedApi';
import { ActionSheet, IconButton } from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { useConfirmedMutation } from '../../registrations/hooks/useConfirmedMutation';
import { RenameSheet } from './RenameSheet';

const RESET_CODE_DIALOG = {
  title: 'Get a new share code?',
  message: 'The current code, link and QR code stop working.',
  confirmLabel: 'Get a new code',
};
const STEP_DOWN_DIALOG = {
  title: 'Step down as captain?',
  message: 'You stay on the team as a player.',
  confirmLabel: 'Step down',
};
const LEAVE_DIALOG = {
  title: 'Leave the team?',
  message: 'You also leave the lineups of its current events.',
  confirmLabel: 'Leave',
};
const DISBAND_DIALOG = {
  title: 'Disband the team?',
  message: "Everyone is removed, and this can't be undone. Past results stay.",
  confirmLabel: 'Disband',
};

export function TeamMenu({ team }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [sheetName, setSheetName] = useState(null);
  const resetShareCode = useConfirmedMutation(
    useResetShareCodeMutation,
    'The team has a new code.',
  );
  const updateMember = useConfirmedMutation(useUpdateTeamMemberMutation);
  const removeMember = useConfirmedMutation(useRemoveTeamMemberMutation, `You left ${team.name}.`);
  const disbandTeam = useConfirmedMutation(useDisbandTeamMutation, `${team.name} has disbanded.`);
  const { id: teamId, isViewerCaptain } = team;
  const memberArgs = { teamId, userId: useCurrentUser().id };
  const isOnlyCaptain =
    isViewerCaptain && team.members.filter(({ isCaptain }) => isCaptain).length === 1;
  const closeSheet = () => setSheetName(null);

  async function goBackOnSuccess(pendingResult) {
    if (await pendingResult) {
      navigation.goBack();
    }
  }

  const actions = [
    isViewerCaptain && {
      label: 'Rename',
      icon: 'pencil-outline',
      onPress: () => setSheetName('rename'),
    },
    isViewerCaptain && {
      label: 'Get a new share code',
      icon: 'refresh',
      onPress: () => resetShareCode(RESET_CODE_DIALOG, { teamId }),
    },
    isViewerCaptain &&
      !isOnlyCaptain && {
        label: 'Step down as captain',
        icon: 'crown-outline',
        onPress: () =>
          updateMember(STEP_DOWN_DIALOG, { ...memberArgs, memberUpdate: { isCaptain: false } }),
      },
    {
      label: 'Leave the team',
      description: isOnlyCaptain ? 'Make someone else a captain first' : undefined,
      icon: 'exit-run',
      destructive: true,
      disabled: isOnlyCaptain,
      onPress: () => goBackOnSuccess(removeMember(LEAVE_DIALOG, memberArgs)),
    },
    isViewerCaptain && {
      label: 'Disband the team',
      icon: 'trash-can-outline',
      destructive: true,
      onPress: () => goBackOnSuccess(disbandTeam(DISBAND_DIALOG, { teamId })),
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="Team options"
        disabled={isOffline}
        onPress={() => setSheetName('menu')}
      />
      <ActionSheet
        visible={sheetName === 'menu'}
        onClose={closeSheet}
        title={team.name}
        actions={actions}
      />
      <RenameSheet team={team} visible={sheetName === 'rename'} onClose={closeSheet} />
    </>
  );
}
