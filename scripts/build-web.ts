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
  writeFileSync(STAMP, sources);
}
