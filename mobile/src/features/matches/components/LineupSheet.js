import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import * as yup from 'yup';

import { getErrorMessage } from '../../../api/errorMessages';
import { useUpdateMatchLineupMutation } from '../../../api/generatedApi';
import {
  BottomSheet,
  Button,
  FormChipGroup,
  FormTextField,
  Notice,
  useToast,
} from '../../../components';
import { pluralize } from '../../../utils/text';

const DOUBLES_SIZE = 2;

/** Singles and doubles need exactly `size` players. A larger team may rotate extras in or play short. */
function createLineupSchema(size) {
  const isExactSize = size <= DOUBLES_SIZE;
  const expectedCount = isExactSize
    ? pluralize(size, 'player')
    : `at least ${DOUBLES_SIZE} players`;
  const message = `Pick ${expectedCount}, counting any substitute.`;

  return yup.object({
    substituteUsername: yup.string().trim(),
    userIds: yup.array().test('player-count', message, (userIds, { parent }) => {
      const playerCount = userIds.length + (parent.substituteUsername ? 1 : 0);
      return isExactSize ? playerCount === size : playerCount >= DOUBLES_SIZE;
    }),
  });
}

export function LineupSheet({ visible, onClose, match, side, lineup }) {
  const toast = useToast();
  const [updateLineup, { error, reset: resetRequest }] = useUpdateMatchLineupMutation();
  const { control, handleSubmit, reset } = useForm({
    resolver: yupResolver(createLineupSchema(lineup.size)),
    values: { userIds: lineup.players.map(({ userId }) => userId), substituteUsername: '' },
  });

  function closeSheet() {
    reset();
    resetRequest();
    onClose();
  }

  async function saveLineup({ userIds, substituteUsername }) {
    const updateLineupRequest = { side, userIds, substituteUsername: substituteUsername || null };
    const result = await updateLineup({ matchId: match.id, updateLineupRequest });
    if (!result.error) {
      closeSheet();
      toast.showSuccess('Lineup saved');
    }
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={closeSheet}
      title="Who played?"
      footer={<Button label="Save lineup" onPress={handleSubmit(saveLineup)} />}
    >
      <FormChipGroup
        control={control}
        name="userIds"
        multiple
        hint="Only these players are rated for this match."
        options={lineup.candidates.map(({ userId, displayName }) => ({
          value: userId,
          label: displayName,
        }))}
      />
      {lineup.allowsSubstitutes && (
        <FormTextField
          control={control}
          name="substituteUsername"
          label="Substitute's username"
          prefix="@"
          hint="Optional. For a player who isn't on the team."
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
    </BottomSheet>
  );
}
