/** Reads the build settings that the native app passes to the root view as initial properties. */
export function readBuildSettings({ apiUrl, hasMapKey, googleWebClientId, googleIosClientId }) {
  return {
    apiUrl: apiUrl?.replace(/\/+$/, '') || null,
    hasMapKey: Boolean(hasMapKey),
    googleWebClientId: googleWebClientId || null,
    googleIosClientId: googleIosClientId || null,
  };
}
