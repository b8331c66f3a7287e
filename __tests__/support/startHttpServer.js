import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';

/** Starts a loopback server that lists its `requests`, and answers with `handleRequest(response)`. */
export async function startHttpServer(handleRequest) {
  const requests = [];
  const server = http.createServer(async (request, response) => {
    requests.push({ headers: request.headers, body: await buffer(request) });
    handleRequest(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    requests,
    stop() {
      server.closeAllConnections();
      return once(server.close(), 'close');
    },
  };
}
