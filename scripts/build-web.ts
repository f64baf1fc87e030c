// Builds the web app, unless the last build is of these very sources.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import config from '../app.config';
import { addCompileHints } from './web/compile-hints';
import { finishPage } from './web/page';
import { writeServiceWorker } from './web/service-worker';
import { suitStaticHosts } from './web/static-hosts';

const SOURCES = [
  '{src,assets,public,scripts/web}/**',
  '{index,app.config}.ts',
  '{babel,metro}.config.js',
  'package-lock.json',
  'scripts/build-web.ts',
];

const basePath = config.experiments?.baseUrl ?? '';
// A build for a sub-path is kept apart, since `npm start` and the package serve dist/web from the root.
const output = basePath ? 'dist/hosted' : 'dist/web';
const stamp = `${output}.sha256`;

function hashOfSources(): string {
  const hash = createHash('sha256').update(basePath);
  for (const path of globSync(SOURCES).sort()) {
    if (!path.includes('.test.') && statSync(path).isFile()) hash.update(path).update(readFileSync(path));
  }
  return hash.digest('hex');
}

if (!/^(\/[\w.~-]+)*$/.test(basePath)) {
  console.error(`BASE_PATH must be a path such as /tracker, not "${basePath}".`);
  process.exit(1);
}

const sources = hashOfSources();
if (!existsSync(output) || !existsSync(stamp) || readFileSync(stamp, 'utf8') !== sources) {
  rmSync(stamp, { force: true });
  console.error(`Building the web app into ${output}. The first time takes a minute or two.`);
  execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'export', '--platform=web', `--output-dir=${output}`],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  suitStaticHosts(output);
  addCompileHints(output);
  finishPage(output, basePath);
  writeServiceWorker(output);
  writeFileSync(stamp, sources);
}
