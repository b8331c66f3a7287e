/** Uses React Native's `headers` option, which keeps the token out of the URL. */
export function openSocket({ url, token }) {
  return new WebSocket(url, null, {
    headers: { Authorization: `Bearer ${token}` },
  });
}
