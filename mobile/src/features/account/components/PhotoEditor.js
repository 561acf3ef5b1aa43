import { createImageFormData } from '../../../api/createImageFormData';
import {
  useRemoveProfilePhotoMutation,
  useUpdateProfilePhotoMutation,
} from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { Avatar, Button, Row, Stack, useToast } from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { useServices } from '../../../services/ServicesContext';

/** Changes the photo at once, apart from the form's Save. */
export function PhotoEditor({ user }) {
  const toast = useToast();
  const isOffline = useIsOffline();
  const { imagePicker } = useServices();
  const [updatePhoto] = useToastMutation(useUpdateProfilePhotoMutation, {
    successMessage: 'Photo updated.',
  });
  const [removePhoto] = useToastMutation(useRemoveProfilePhotoMutation);

  async function handleChoose() {
    const image = await imagePicker.pickImage().catch(() => {
      toast.showError("We couldn't open your photos. Check Cutshot's access in Settings.");
    });
    if (image) {
      await updatePhoto({ bodyUpdateProfilePhoto: createImageFormData(image) });
    }
  }

  return (
    <Stack align="center">
      <Avatar name={user.displayName} photoUrl={user.photoUrl} size={104} highlighted />
      <Row>
        <Button
          label={user.photoUrl ? 'Change photo' : 'Add a photo'}
          icon="camera-outline"
          variant="secondary"
          size="small"
          rounded
          disabled={isOffline}
          onPress={handleChoose}
        />
        {user.photoUrl ? (
          <Button
            label="Remove"
            accessibilityLabel="Remove photo"
            variant="outline"
            size="small"
            rounded
            disabled={isOffline}
            onPress={() => removePhoto()}
          />
        ) : null}
      </Row>
    </Stack>
  );
}
