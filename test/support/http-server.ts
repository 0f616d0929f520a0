import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

const servers: http.Server[] = [];

afterEach(() => {
  for (const server of servers.splice(0)) {
    server.closeAllConnections();
    server.close();
  }
});

/** Starts a loopback server for one test. It records each request and lets `respond` answer it. */
export async function startHttpServer(respond: (response: http.ServerResponse) => void) {
  const requests: { url: string; body: string }[] = [];
  const server = http.createServer(async (request, response) => {
    requests.push({ url: request.url!, body: await text(request) });
    respond(response);
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests };
}

export function sendJson(response: http.ServerResponse, body: unknown, status = 200) {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}
