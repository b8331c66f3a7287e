import { splitText } from '@utils/text';

import { zRefreshedToken, zSignInResult } from '../generated/zod.gen';
import { decodeRow } from '../rowFormats';

const MAX_DEVICE_NAME_LENGTH = 100;

export function createAuthService({ sendRequest }) {
  return {
    requestCode(email) {
      return sendRequest({
        method: 'POST',
        url: '/auth/code',
        data: { email },
      });
    },

    async verifyCode({ email, code, deviceName = '' }) {
      const [shortName] = splitText(deviceName, MAX_DEVICE_NAME_LENGTH);
      const { token, user } = await sendRequest({
        method: 'POST',
        url: '/auth/verify',
        data: { email, code, deviceName: shortName },
        schema: zSignInResult,
      });
      return { token, user: decodeRow(user) };
    },

    async refreshToken() {
      const { token } = await sendRequest({
        method: 'POST',
        url: '/auth/refresh',
        schema: zRefreshedToken,
      });
      return token;
    },
  };
}
