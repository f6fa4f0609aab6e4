import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

const servers = [];

afterEach(() => {
  for (const server of servers.splice(0)) {
    server.close();
    server.closeAllConnections();
  }
});

/** Serves `getResponse(request)`, a `[status, body]` pair, until the test ends. Returns the origin. */
export async function startLoopbackServer(getResponse) {
  const server = createServer(async (request, response) => {
    const { method, url } = request;
    const [status, body] = getResponse({
      method,
      url,
      body: await text(request),
    });
    response.writeHead(status, { 'content-type': 'application/json' });
    response.end(JSON.stringify(body));
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}
