const REFRESH_INTERVAL_MS = 24 * 60 * 60 * 1000;

/**
 * Renews the token at launch and then once a day, when the network or the app
 * returns. Returns a function that stops renewing.
 */
export function startTokenRefresh({ services, api, session }) {
  let nextRefreshAtMs = 0;

  async function refreshTokenIfDue() {
    const previousToken = session.getToken();
    if (previousToken === null || Date.now() < nextRefreshAtMs) {
      return;
    }
    nextRefreshAtMs = Date.now() + REFRESH_INTERVAL_MS;
    try {
      const token = await api.auth.refreshToken();
      if (session.getToken() === previousToken) {
        await session.saveToken(token);
      }
    } catch {
      // The previous token remains valid, so the next event tries again.
      nextRefreshAtMs = 0;
    }
  }

  const unsubscribeNetwork = services.network.subscribe(isOnline => {
    if (isOnline) {
      refreshTokenIfDue();
    }
  });
  const unsubscribeAppState = services.appState.subscribe(state => {
    if (state === 'active') {
      refreshTokenIfDue();
    }
  });
  return () => {
    unsubscribeNetwork();
    unsubscribeAppState();
  };
}
