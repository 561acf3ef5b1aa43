import { View } from 'react-native';
import { createImageFormData } from '../../../../api/createImageFormData';
import {
  useAddCourtPhotoMutation,
  useRemoveCourtPhotoMutation,
} from '../../../../api/generatedApi';
import { useToastMutation } from '../../../../api/useToastMutation';
import {
  Button,
  EmptyState,
  IconButton,
  ScrollContent,
  SurfaceCover,
  useConfirm,
  useToast,
} from '../../../../components';
import { useIsOffline } from '../../../../services/connectivity';
import { useServices } from '../../../../services/ServicesContext';
import { makeStyles } from '../../../../theme';

export function PhotosTab({ court }) {
  const styles = useStyles();
  const { imagePicker } = useServices();
  const confirm = useConfirm();
  const toast = useToast();
  const isOffline = useIsOffline();
  const [addPhoto] = useToastMutation(useAddCourtPhotoMutation, { successMessage: 'Photo added.' });
  const [removePhoto] = useToastMutation(useRemoveCourtPhotoMutation);

  async function pickPhoto() {
    const image = await imagePicker.pickImage().catch(() => {
      toast.showError("Your photos couldn't be opened.");
    });
    if (image) {
      await addPhoto({ courtId: court.id, bodyAddCourtPhoto: createImageFormData(image) });
    }
  }

  async function confirmRemoval(url) {
    if (await confirm({ title: 'Remove this photo?', confirmLabel: 'Remove', destructive: true })) {
      await removePhoto({ courtId: court.id, url });
    }
  }

  const addAction = { label: 'Add a photo', icon: 'plus', disabled: isOffline, onPress: pickPhoto };

  if (court.photoUrls.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon="image-outline"
          title="No photos yet"
          message="Players see a drawn cover until you add one."
          action={addAction}
        />
      </ScrollContent>
    );
  }
  return (
    <ScrollContent>
      <Button variant="tinted" {...addAction} />
      {court.photoUrls.map((url, index) => (
        <View key={url}>
          <SurfaceCover surface={court.surface} id={court.id} photoUrl={url} style={styles.photo} />
          <View style={styles.removeButton}>
            <IconButton
              icon="trash-can-outline"
              label={`Remove photo ${index + 1}`}
              variant="overlay"
              disabled={isOffline}
              onPress={() => confirmRemoval(url)}
            />
          </View>
        </View>
      ))}
    </ScrollContent>
  );
}

const useStyles = makeStyles(({ radii, spacing }) => ({
  photo: { aspectRatio: 16 / 9, borderRadius: radii.card },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
