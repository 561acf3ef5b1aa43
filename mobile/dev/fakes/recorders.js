/** Stand-ins that only record what the app asked the device to do. */

export function createFakeClipboard() {
  const copiedTexts = [];
  return { copiedTexts, copyText: (text) => copiedTexts.push(text) };
}

export function createFakeCrashReporter() {
  const recordedErrors = [];
  return { recordedErrors, recordError: (error) => recordedErrors.push(error) };
}

export function createFakeHaptics() {
  const playedEffects = [];
  return {
    playedEffects,
    playTap: () => playedEffects.push('tap'),
    playSuccess: () => playedEffects.push('success'),
    playError: () => playedEffects.push('error'),
  };
}

export function createFakeKeepAwake() {
  return {
    isActive: false,
    activate() {
      this.isActive = true;
    },
    deactivate() {
      this.isActive = false;
    },
  };
}

export function createFakeSharing() {
  const sharedItems = [];
  const openedUrls = [];
  async function openUrl(url) {
    openedUrls.push(url);
    return true;
  }
  return {
    sharedItems,
    openedUrls,
    openUrl,
    openSettings: () => openUrl('app-settings:'),
    async shareText(item) {
      sharedItems.push(item);
    },
  };
}
