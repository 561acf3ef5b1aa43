import { Linking, Share } from 'react-native';

export const sharing = {
  // Android ignores the `url` field, so the link goes into the message.
  shareText: ({ message, url }) => Share.share({ message: url ? `${message}\n${url}` : message }),

  /** Resolves with false if no installed app can open `url`. */
  openUrl: (url) =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),

  openSettings: () => Linking.openSettings(),
};
