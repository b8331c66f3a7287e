import ReactNativeBiometrics from 'react-native-biometrics';
import { biometrics } from '@device/biometrics';

const simplePrompt = jest.spyOn(
  ReactNativeBiometrics.prototype,
  'simplePrompt',
);
const prompt = { promptMessage: 'Unlock', cancelLabel: 'Cancel' };

describe('biometrics.authenticate', () => {
  test.each([true, false])('resolves the prompt result %s', async success => {
    simplePrompt.mockResolvedValue({ success });

    expect(await biometrics.authenticate(prompt)).toBe(success);
  });

  test('resolves false when the system ends the prompt', async () => {
    simplePrompt.mockRejectedValue(new Error('Too many attempts'));

    expect(await biometrics.authenticate(prompt)).toBe(false);
  });
});
