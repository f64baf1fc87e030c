import { readFileSync, writeFileSync } from 'node:fs';

/** Added to the built page alone, because live reload needs `eval`. WebDAV needs the open `connect-src`. */
const POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "media-src 'self' blob: data:",
  "frame-src 'self' blob:",
  "connect-src 'self' https: http://localhost:* http://127.0.0.1:*",
  'object-src blob:',
  "base-uri 'self'",
  "form-action 'none'",
].join('; ');

/** Adds the security policy and what makes the page installable. */
export function finishPage(output: string, basePath: string): void {
  const tags = [
    `<meta http-equiv="Content-Security-Policy" content="${POLICY}" />`,
    `<link rel="manifest" href="${basePath}/manifest.webmanifest" />`,
    `<link rel="apple-touch-icon" href="${basePath}/icon-192.png" />`,
  ];
  const page = readFileSync(`${output}/index.html`, 'utf8').replace('<title>', `${tags.join('')}<title>`);
  // A static host answers a screen's address with 404.html, so that is the app too.
  for (const name of ['index.html', '404.html']) writeFileSync(`${output}/${name}`, page);
}
