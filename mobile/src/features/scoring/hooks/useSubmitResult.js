import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useSubmitResultMutation } from '../../../api/generatedApi';
import { useConfirm, useToast } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { pluralize } from '../../../utils/text';
import { storeMatch } from '../matchCache';

/**
 * Submits or corrects a result. The server refuses a correction that resets matches or changes
 * the playoff seeding until the organizer has answered; `playoffPrompt` holds that second question.
 */
export function useSubmitResult(match, allowLeave) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const { haptics } = useServices();
  const [submitResultMutation, { isLoading }] = useSubmitResultMutation();
  const [resultAwaitingPlayoffAction, setResultAwaitingPlayoffAction] = useState(null);

  async function confirmReset(matches) {
    return confirm({
      title: `Reset ${pluralize(matches.length, 'later match', 'later matches')}?`,
      message: `This result changes who plays in:\n${matches
        .map(({ name, description }) => `${name}: ${description}`)
        .join('\n')}`,
      confirmLabel: 'Reset and save',
      destructive: true,
    });
  }

  async function submitResult(result) {
    const submitResultRequest = { version: match.version, ...result };
    const { data, error } = await submitResultMutation({ matchId: match.id, submitResultRequest });
    if (!error) {
      dispatch(storeMatch(data));
      haptics.playSuccess();
      toast.showSuccess(match.status === 'final' ? 'Result corrected' : 'Final score saved');
      allowLeave();
      navigation.goBack();
    } else if (error.code === 'reset_confirmation_required') {
      if (await confirmReset(error.details.matches)) {
        await submitResult({ ...submitResultRequest, confirmsReset: true });
      }
    } else if (error.code === 'playoff_seeding_changed') {
      setResultAwaitingPlayoffAction(submitResultRequest);
    } else {
      if (error.details?.match) {
        dispatch(storeMatch(error.details.match));
      }
      haptics.playError();
      toast.showError(error);
    }
  }

  const playoffPrompt = {
    visible: resultAwaitingPlayoffAction !== null,
    onClose: () => setResultAwaitingPlayoffAction(null),
    onSelect: (playoffAction) => {
      setResultAwaitingPlayoffAction(null);
      return submitResult({ ...resultAwaitingPlayoffAction, playoffAction });
    },
  };

  return { submitResult, isSubmitting: isLoading, playoffPrompt };
}
