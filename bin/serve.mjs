#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import sirv from 'sirv';

const HOST = '127.0.0.1';
const DEFAULT_PORT = '8637';
const HELP = `Serves Injury Recovery Tracker to this computer's browser.

Usage: injury-recovery-tracker [--port NUMBER]

  --port NUMBER  the port to use (default: $PORT, or ${DEFAULT_PORT})
  --version      print the version
  --help         print this text

Your data is kept by the browser for one address, so use the same port each time.`;

function stop(message) {
  console.error(message);
  process.exit(1);
}

function readOptions() {
  try {
    return parseArgs({
      options: { port: { type: 'string' }, help: { type: 'boolean' }, version: { type: 'boolean' } },
    }).values;
  } catch (error) {
    return stop(`${error.message}\n\n${HELP}`);
  }
}

function serve(port) {
  if (!/^\d+$/.test(port) || +port < 1 || +port > 65535)
    stop(`The port must be a number from 1 to 65535, not "${port}".`);
  const files = sirv(fileURLToPath(new URL('../dist/web', import.meta.url)), {
    // Looks each file up afresh. Otherwise a rebuild would end the server at the next request.
    dev: true,
    single: true,
    ignores: false,
    etag: true,
    setHeaders: (response, path) => {
      // Built files carry their content's hash in their names.
      response.setHeader(
        'Cache-Control',
        /^\/(_expo|assets)\//.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
      );
      response.setHeader('Content-Security-Policy', "frame-ancestors 'self'");
      response.setHeader('X-Content-Type-Options', 'nosniff');
    },
  });
  createServer(files)
    .on('error', (error) =>
      stop(
        error.code === 'EADDRINUSE'
          ? `Port ${port} is taken. If the app is already running, open http://${HOST}:${port}\n` +
              'Otherwise free the port: your browser keeps your data for this address, and on another port it would seem to be gone.'
          : `Port ${port} cannot be used: ${error.message}`,
      ),
    )
    .listen(+port, HOST, () => console.log(`Injury Recovery Tracker is at http://${HOST}:${port}`));
}

const { port, help, version } = readOptions();
if (help) console.log(HELP);
else if (version)
  console.log(JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8')).version);
else serve(port ?? (process.env.PORT || DEFAULT_PORT));
