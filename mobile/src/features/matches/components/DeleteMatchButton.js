import { useNavigation } from '@react-navigation/native';

import { useDeletePickupMatchMutation } from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { IconButton, useConfirm } from '../../../components';
import { useIsOffline } from '../../../services/connectivity';

export function DeleteMatchButton({ matchId }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  const [deleteMatch] = useToastMutation(useDeletePickupMatchMutation, {
    successMessage: 'Result deleted',
  });

  async function handlePress() {
    const isConfirmed = await confirm({
      title: 'Delete this result?',
      message: "Everyone's rating is worked out again as if the match was never played.",
      confirmLabel: 'Delete result',
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const { error } = await deleteMatch({ matchId });
    if (!error) {
      navigation.goBack();
    }
  }

  return (
    <IconButton
      icon="trash-can-outline"
      label="Delete this result"
      disabled={isOffline}
      onPress={handlePress}
    />
  );
}
