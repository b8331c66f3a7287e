/** `answer` is what the user chooses when the system prompt appears. */
export function createFakePermissions({
  status: initialStatus = 'granted',
  answer = 'granted',
} = {}) {
  let status = initialStatus;
  return {
    checkRecording: async () => status,
    async requestRecording() {
      if (status === 'undetermined') {
        status = answer;
      }
      return status;
    },
    async openSettings() {},
    setStatus(nextStatus) {
      status = nextStatus;
    },
  };
}
