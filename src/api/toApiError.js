import { strFromU8 } from 'fflate';

import { ApiError } from './ApiError';
import { zError } from './generated/zod.gen';

const AXIOS_TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

// A reverse proxy sends these statuses with a body of its own.
const PROXY_ERROR_CODES = {
  413: 'payload_too_large',
  429: 'rate_limited',
  502: 'internal',
  503: 'internal',
  504: 'timeout',
};

/** `Retry-After` is a number of seconds or a date on the server's clock. */
function parseRetryAfterMs(headers) {
  const retryAfter = headers['retry-after'];
  const delayMs = /^\d+$/.test(retryAfter)
    ? Number(retryAfter) * 1000
    : Date.parse(retryAfter) - Date.parse(headers.date);
  return delayMs > 0 ? delayMs : null;
}

/** A file download receives its error body as bytes. */
function parseErrorBody(data) {
  try {
    const isBinary = data.byteLength !== undefined;
    return zError.parse(
      isBinary ? JSON.parse(strFromU8(new Uint8Array(data))) : data,
    );
  } catch {
    return null;
  }
}

export function toApiError({ code, message, response }) {
  // A connection that breaks during the body leaves a response with status 2xx.
  if (!response || response.status < 300) {
    const isTimeout = AXIOS_TIMEOUT_CODES.includes(code);
    return new ApiError({ code: isTimeout ? 'timeout' : 'network', message });
  }
  const { status, headers, data } = response;
  const body = parseErrorBody(data) ?? {
    code: PROXY_ERROR_CODES[status] ?? 'invalid_response',
    message: `reply with status ${status} has no error body`,
  };
  return new ApiError({
    ...body,
    status,
    retryAfterMs: parseRetryAfterMs(headers),
  });
}
