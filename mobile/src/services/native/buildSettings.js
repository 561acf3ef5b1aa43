/** Returns the settings that Babel inlines from the environment when the bundle is built. */
export function readBuildSettings() {
  return {
    apiUrl: process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') || null,
    hasMapKey: Boolean(process.env.EXPO_PUBLIC_MAPS_API_KEY),
    googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID || null,
    googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID || null,
  };
}
