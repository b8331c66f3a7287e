/** Returns `value` without a trailing slash. Throws when it is not a URL with an allowed scheme. */
export function parseApiBaseUrl(value = '', { isHttpAllowed }) {
  const allowedSchemes = isHttpAllowed ? ['https', 'http'] : ['https'];
  const baseUrl = value.trim().replace(/\/+$/, '');
  const scheme = /^(\w+):\/\/\S+$/.exec(baseUrl)?.[1].toLowerCase();
  if (!allowedSchemes.includes(scheme)) {
    throw new Error(
      `API_BASE_URL must be an ${allowedSchemes.join(' or ')} URL, but is "${value}"`,
    );
  }
  return scheme + baseUrl.slice(scheme.length);
}
