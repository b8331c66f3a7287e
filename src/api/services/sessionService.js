import { zSessionList } from '../generated/zod.gen';
import { decodeRow } from '../rowFormats';

export function createSessionService({ sendRequest }) {
  return {
    async listSessions() {
      const { sessions } = await sendRequest({
        method: 'GET',
        url: '/sessions',
        schema: zSessionList,
      });
      return sessions.map(decodeRow);
    },

    revokeSession(id) {
      return sendRequest({ method: 'DELETE', url: `/sessions/${id}` });
    },
  };
}
