import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const getServiceName = secretName => `app.windrow.${secretName}`;

export const keychain = {
  async getSecret(name) {
    const entry = await getGenericPassword({ service: getServiceName(name) });
    return entry ? entry.password : null;
  },

  async setSecret(name, value) {
    // Recording and sync continue on a locked phone, so a read needs no authentication.
    await setGenericPassword(name, value, {
      service: getServiceName(name),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async removeSecret(name) {
    await resetGenericPassword({ service: getServiceName(name) });
  },
};
