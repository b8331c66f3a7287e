/**
 * Every failed API call. `code` is the server's ErrorCode, or `network`,
 * `timeout` or `invalid_response`. It keeps no reference to the request, which
 * holds the token and clinical text.
 */
export class ApiError extends Error {
  constructor({ code, message = code, status = null, retryAfterMs = null }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.retryAfterMs = retryAfterMs;
  }
}
