import { useDispatch } from 'react-redux';
import {
  Button,
  ListGroup,
  ListRow,
  Screen,
  useToast,
  useUnsavedChangesGuard,
} from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { currentUserLoaded } from '../../../store/sessionSlice';
import { ProfileFields } from '../../auth/components/ProfileFields';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { useProfileForm } from '../../auth/hooks/useProfileForm';
import { PhotoEditor } from '../components/PhotoEditor';

export function ProfileEditorScreen({ navigation }) {
  const dispatch = useDispatch();
  const toast = useToast();
  const isOffline = useIsOffline();
  const user = useCurrentUser();
  const { form, saveProfile } = useProfileForm(user);
  const { allowLeave } = useUnsavedChangesGuard(form.formState.isDirty);

  const handleSave = form.handleSubmit(async (values) => {
    const savedUser = await saveProfile(values);
    if (savedUser) {
      dispatch(currentUserLoaded(savedUser));
      toast.showSuccess('Profile saved.');
      allowLeave();
      navigation.goBack();
    }
  });

  return (
    <Screen
      title="Edit profile"
      offlineMessage="You're offline. Connect to save changes."
      footer={<Button label="Save" disabled={isOffline} onPress={handleSave} />}
    >
      <PhotoEditor user={user} />
      <ProfileFields form={form} />
      {user.email ? (
        <ListGroup>
          <ListRow
            icon="email-outline"
            title={user.email}
            subtitle="You sign in with this. Other players never see it."
          />
        </ListGroup>
      ) : null}
    </Screen>
  );
}
