import axios from 'axios';

import { ApiError } from './ApiError';
import { getTimeoutMs } from './timeouts';
import { toApiError } from './toApiError';

const SESSION_ERROR_CODES = ['unauthorized', 'account_deleted'];

/** A captive portal answers 200 to anything, so a status of 2xx proves nothing. */
function parseReply({ status, data }, schema) {
  const createError = message =>
    new ApiError({ code: 'invalid_response', message, status });
  if (!schema) {
    if (status !== 204) {
      throw createError(`reply has status ${status}, expected 204`);
    }
    return undefined;
  }
  const result = schema.safeParse(data);
  if (!result.success) {
    const fieldPath = ['body', ...result.error.issues[0].path].join('.');
    throw createError(`reply does not match its schema at ${fieldPath}`);
  }
  return result.data;
}

export function createClient({ baseUrl, getToken, onUnauthorized }) {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: getTimeoutMs(),
    headers: { Accept: '*/*' },
  });

  /**
   * Sends an axios request. Resolves to the reply parsed by `schema`; a call
   * with no `schema` expects 204. Rejects only with an ApiError.
   */
  async function sendRequest({ schema, headers, ...config }) {
    const token = getToken();
    const authorization = token ? { Authorization: `Bearer ${token}` } : {};
    const reply = await http
      .request({ ...config, headers: { ...headers, ...authorization } })
      .catch(axiosError => {
        const error = toApiError(axiosError);
        // A late reply to an earlier token says nothing about this session.
        if (SESSION_ERROR_CODES.includes(error.code) && token === getToken()) {
          onUnauthorized(error.code);
        }
        throw error;
      });
    return parseReply(reply, schema);
  }

  return { sendRequest };
}
