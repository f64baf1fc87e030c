import { hash } from 'node:crypto';
import { globSync, readFileSync, statSync } from 'node:fs';
import { buildSync } from 'esbuild';

/** Writes the worker that keeps every built file. Any changed file changes the worker, which is how browsers see an update. */
export function writeServiceWorker(output: string): void {
  const files = globSync('**', { cwd: output, exclude: ['404.html', 'service-worker.js'] })
    .filter((path) => statSync(`${output}/${path}`).isFile())
    .sort()
    .map((path) => ({
      url: path.replaceAll('\\', '/'),
      revision: hash('md5', readFileSync(`${output}/${path}`)),
    }));
  buildSync({
    entryPoints: ['src/platform/offline/service-worker.web.ts'],
    outfile: `${output}/service-worker.js`,
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(files) },
  });
}
