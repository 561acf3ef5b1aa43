const DOWNTOWN_RALEIGH = { lat: 35.779591, lng: -78.638176 };

export function createFakeGeolocation() {
  let permission = 'undetermined';
  let promptAnswer = 'granted';
  let position = DOWNTOWN_RALEIGH;

  return {
    getPermission: async () => permission,
    getPosition: async () => position,
    async requestPermission() {
      if (permission === 'undetermined') {
        permission = promptAnswer;
      }
      return permission;
    },
    setPermission(newPermission, newPromptAnswer = 'granted') {
      permission = newPermission;
      promptAnswer = newPromptAnswer;
    },
    setPosition(newPosition) {
      position = newPosition;
    },
  };
}
