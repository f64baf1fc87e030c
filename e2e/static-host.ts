import { once } from 'node:events';
import { existsSync, readFileSync, statSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';

/** Serves a folder as a plain static host does: files as they are, and 404.html for any other address. */
export async function startStaticHost(folder: string, basePath = '') {
  const files = sirv(folder, { dev: true });
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url, 'http://host');
    if (!pathname.startsWith(`${basePath}/`)) return response.writeHead(404).end();
    const path = pathname.slice(basePath.length).replace(/\/$/, '/index.html');
    if (existsSync(join(folder, path)) && statSync(join(folder, path)).isFile())
      return files(Object.assign(request, { url: path }), response);
    response.writeHead(404, { 'Content-Type': 'text/html' }).end(readFileSync(join(folder, '404.html')));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}${basePath}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}

export const untilStoredOffline = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);
