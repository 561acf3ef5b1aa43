import { useNavigation } from '@react-navigation/native';

import { useUnsavedChangesGuard } from '../../../components';

/** Guards unsaved edits, and returns a function that leaves for a tab of the event after a save. */
export function useShowDraw(eventId, isDirty) {
  const navigation = useNavigation();
  const { allowLeave } = useUnsavedChangesGuard(isDirty);

  return function showDraw(tab) {
    allowLeave();
    navigation.popTo('EventDetail', { eventId, tab });
  };
}
