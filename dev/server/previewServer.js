import { once } from 'node:events';
import express from 'express';
import { printPdf, readFonts } from './printer.js';
import { createProbeHost } from './probeHost.js';

const LOOPBACK_NAMES = ['localhost', '127.0.0.1'];

export const serveExport = (folder) => [
  // Cached, since Chromium asks for the favicon on each navigation, even offline.
  express.static(folder, { index: false, maxAge: '1h' }),
  (_request, response) => response.sendFile('index.html', { root: folder }),
];

/**
 * The app, the probe host and the printer on one loopback origin, so that no probe request needs a preflight.
 * Resolves to { url, server, close }.
 */
export async function startPreviewServer({ port = 0, serveApp }) {
  const app = express()
    .use((request, response, next) =>
      LOOPBACK_NAMES.includes(request.hostname) ? next() : response.sendStatus(403),
    )
    .use(createProbeHost())
    .get('/preview/fonts', (_request, response) => response.json(readFonts()))
    .post('/preview/pdf', express.json({ limit: '10mb' }), async (request, response) => {
      response.type('pdf').send(await printPdf(request.body.html));
    })
    .use(serveApp);

  const server = app.listen(port, '127.0.0.1');
  // Node's default of 5 s would close the connection just as the next latency request wants it.
  server.keepAliveTimeout = 60_000;
  await once(server, 'listening');

  function close() {
    server.close();
    server.closeAllConnections();
  }
  return { url: `http://127.0.0.1:${server.address().port}`, server, close };
}
