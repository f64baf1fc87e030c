// Builds the web app into dist/web, unless that is already a build of these very sources.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';

const OUTPUT = 'dist/web';
const STAMP = 'dist/web.sha256';
const SOURCES = [
  '{src,assets,public}/**',
  '{index,app.config}.ts',
  '{babel,metro}.config.js',
  'package-lock.json',
  'scripts/build-web.ts',
];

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

function hashOfSources(): string {
  const hash = createHash('sha256');
  for (const path of globSync(SOURCES).sort()) {
    if (!path.includes('.test.') && statSync(path).isFile()) hash.update(path).update(readFileSync(path));
  }
  return hash.digest('hex');
}

const sources = hashOfSources();
if (!existsSync(OUTPUT) || !existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== sources) {
  rmSync(STAMP, { force: true });
  console.error('Building the web app. The first time takes a minute or two.');
  execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'export', '--platform=web', `--output-dir=${OUTPUT}`],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const page = `${OUTPUT}/index.html`;
  const policy = `<meta http-equiv="Content-Security-Policy" content="${POLICY}" />`;
  writeFileSync(page, readFileSync(page, 'utf8').replace('<title>', `${policy}<title>`));
  writeFileSync(STAMP, sources);
}
