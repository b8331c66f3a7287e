import WebSocket from 'ws';

export function openNodeSocket({ url, token }) {
  const socket = new WebSocket(url, {
    headers: { Authorization: `Bearer ${token}` },
  });
  // Unlike React Native's WebSocket, ws throws an error that has no listener.
  socket.on('error', () => {});
  return socket;
}
