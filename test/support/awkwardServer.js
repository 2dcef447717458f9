import { once } from 'node:events';
import { createServer } from 'node:http';

const bytes = (count) => Buffer.alloc(count, 1);

function drip(response, size, everyMs) {
  const timer = setInterval(() => response.write(bytes(size)), everyMs);
  response.on('close', () => clearInterval(timer));
}

const BEHAVIOURS = {
  small: (response) => response.end('ok'),
  file: (response) => response.end(bytes(1_000_000)),
  error: (response) => response.writeHead(500).end('Sorry'),
  page: (response) => response.setHeader('Content-Type', 'text/html').end(bytes(200_000)),
  stall: () => {},
  reset: (response) => response.destroy(),
  trickle: (response) => drip(response, 2000, 50),
  endless: (response) => drip(response, 100_000, 10),
  breaks: (response) => {
    response.setHeader('Content-Length', 1_000_000).write(bytes(300_000));
    setTimeout(() => response.destroy(), 1000);
  },
  moved: (response) => response.writeHead(302, { Location: '/file' }).end(),
  portal: (response, port) => response.writeHead(302, { Location: `http://localhost:${port}/page` }).end(),
};

/** A loopback server that misbehaves as its path says. Resolves to { url, requests, close }. */
export async function startAwkwardServer() {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(request);
    response.setHeader('Access-Control-Allow-Origin', '*').setHeader('Access-Control-Allow-Headers', '*');
    response
      .setHeader('Content-Type', 'application/octet-stream')
      .setHeader('X-Content-Type-Options', 'nosniff');
    const behave = request.method === 'GET' && BEHAVIOURS[request.url.slice(1).split('?')[0]];
    (behave || BEHAVIOURS.small)(response, server.address().port);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    close: () => server.close().closeAllConnections(),
  };
}
