import { Platform } from 'react-native';
import { check, request, requestNotifications } from 'react-native-permissions';
import { createPermissions } from '@device/permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

describe('permissions on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test.each([
    ['granted', 'granted', 'granted'],
    ['undetermined', 'granted', 'denied'],
    ['denied', 'blocked', 'denied'],
    ['denied', 'granted', 'blocked'],
  ])(
    'is %s when the microphone is %s and speech recognition is %s',
    async (expectedStatus, microphoneResult, speechResult) => {
      check
        .mockResolvedValueOnce(microphoneResult)
        .mockResolvedValueOnce(speechResult);

      expect(await createPermissions().checkRecording()).toBe(expectedStatus);
    },
  );

  test('shows no second prompt after the microphone is refused', async () => {
    request.mockClear().mockResolvedValue('blocked');

    await createPermissions().requestRecording();

    expect(request).toHaveBeenCalledTimes(1);
  });
});

describe('permissions on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  async function refuseRequest() {
    check.mockResolvedValue('denied');
    request.mockResolvedValue('denied');
    const permissions = createPermissions();
    await permissions.requestRecording();
    return permissions;
  }

  test('stays denied after a refusal', async () => {
    const permissions = await refuseRequest();

    expect(await permissions.checkRecording()).toBe('denied');
  });

  test('allows another request after system settings were opened', async () => {
    const permissions = await refuseRequest();

    await permissions.openSettings();

    expect(await permissions.checkRecording()).toBe('undetermined');
  });

  test('is granted when only notifications are refused', async () => {
    request.mockResolvedValue('granted');
    requestNotifications.mockResolvedValue({ status: 'blocked' });

    expect(await createPermissions().requestRecording()).toBe('granted');
  });
});
