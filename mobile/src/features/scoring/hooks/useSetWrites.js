import { useDispatch } from 'react-redux';
import { useDeleteLastSetMutation, useSaveSetMutation } from '../../../api/generatedApi';
import { useConfirm, useToast } from '../../../components';
import { storeMatch } from '../matchCache';
import { formatMatchScore } from '../matchScore';

/** Saves and removes whole sets. A version conflict shows the other scorer's score and asks. */
export function useSetWrites(match) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const [saveSetMutation] = useSaveSetMutation();
  const [deleteLastSetMutation] = useDeleteLastSetMutation();

  async function writeAtVersion(sendRequest, version) {
    const { data, error } = await sendRequest(version);
    if (!error) {
      dispatch(storeMatch(data));
      return true;
    }
    if (error.code !== 'match_version_conflict') {
      toast.showError(error);
      return false;
    }
    const currentMatch = error.details.match;
    dispatch(storeMatch(currentMatch));
    const isOverwriting = await confirm({
      title: 'Someone else changed the score',
      message: `It’s now ${formatMatchScore(currentMatch)}.`,
      confirmLabel: 'Use mine',
      cancelLabel: 'Keep theirs',
    });
    return isOverwriting ? writeAtVersion(sendRequest, currentMatch.version) : true;
  }

  /** Resolves to false when the typed score should stay in its fields. */
  function saveSet(setIndex, score, editedVersion) {
    return writeAtVersion(
      (version) =>
        saveSetMutation({ matchId: match.id, setIndex, saveSetRequest: { version, ...score } }),
      editedVersion,
    );
  }

  function removeLastSet() {
    return writeAtVersion(
      (version) => deleteLastSetMutation({ matchId: match.id, version }),
      match.version,
    );
  }

  return { saveSet, removeLastSet };
}
