import getPort from 'get-port';
import { createProxyMiddleware } from 'http-proxy-middleware';
import open from 'open';
import pRetry from 'p-retry';
import { startExpo } from '../server/expo.js';
import { startPreviewServer } from '../server/previewServer.js';

const DEFAULT_PORT = 8081;

const port = Number(process.env.PORT || DEFAULT_PORT);
const metroPort = await getPort();
const metroUrl = `http://localhost:${metroPort}`;
const proxy = createProxyMiddleware({ target: metroUrl });

console.log('Building the preview. The first time takes up to a minute…');
const metro = startExpo(['start', 'dev', '--web', '--localhost', '--port', metroPort], {
  // Metro would print its own address, which has no probe host behind it.
  stdio: ['ignore', 'ignore', 'inherit'],
  env: { BROWSER: 'none' },
});
metro.on('exit', (code) => process.exit(code ?? 1));
process.on('exit', () => metro.kill());
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

const firstPage = pRetry(() => fetch(metroUrl), { retries: 240, factor: 1, minTimeout: 500 });
const waitForMetro = (_request, _response, next) => firstPage.then(() => next());

const { url, server } = await startPreviewServer({ port, serveApp: [waitForMetro, proxy] }).catch((error) => {
  console.error(`Port ${port} cannot be used (${error.code}). Set PORT to another.`);
  process.exit(1);
});
server.on('upgrade', proxy.upgrade);

// Metro answers long before it has built anything, so the bundle is fetched before the address is announced.
const [, bundlePath] = (await (await firstPage).text()).match(/<script src="([^"]+)"/);
await (await fetch(new URL(bundlePath, metroUrl))).arrayBuffer();
console.log(`Tillworthy is ready at ${url}`);
if (process.stdout.isTTY) await open(url);
