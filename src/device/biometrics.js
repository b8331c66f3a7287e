import ReactNativeBiometrics from 'react-native-biometrics';

const authenticator = new ReactNativeBiometrics({
  allowDeviceCredentials: true,
});

export const biometrics = {
  async isAvailable() {
    const { available } = await authenticator.isSensorAvailable();
    return available;
  },

  async authenticate({ promptMessage, cancelLabel, passcodeLabel }) {
    try {
      const { success } = await authenticator.simplePrompt({
        promptMessage,
        cancelButtonText: cancelLabel,
        fallbackPromptMessage: passcodeLabel,
      });
      return success;
    } catch {
      // The library rejects on a lockout, and when the system dismisses the prompt.
      return false;
    }
  },
};
