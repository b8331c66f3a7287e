import { zProfile, zUser } from '../generated/zod.gen';
import { decodeRow, encodeRow } from '../rowFormats';

const userReply = zUser.transform(decodeRow);

export function createProfileService({ sendRequest }) {
  return {
    getProfile() {
      return sendRequest({ method: 'GET', url: '/me', schema: userReply });
    },

    updateProfile(profile) {
      return sendRequest({
        method: 'PUT',
        url: '/me',
        data: encodeRow(profile, zProfile),
        schema: userReply,
      });
    },

    deleteAccount() {
      return sendRequest({ method: 'DELETE', url: '/me' });
    },
  };
}
