import { launchImageLibrary } from 'react-native-image-picker';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  selectionLimit: 1,
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.9,
  // Converts HEIC to JPEG, which the server can decode.
  assetRepresentationMode: 'compatible',
};

export const imagePicker = {
  /** Resolves with a file for FormData, or with null if the user cancels. */
  async pickImage() {
    const { didCancel, errorCode, errorMessage, assets } = await launchImageLibrary(PICKER_OPTIONS);
    if (didCancel) {
      return null;
    }
    if (errorCode) {
      throw new Error(`image picker failed with errorCode=${errorCode}: ${errorMessage}`);
    }
    const [{ uri, fileName, type }] = assets;
    return { uri, name: fileName ?? 'photo.jpg', type: type ?? 'image/jpeg' };
  },
};
