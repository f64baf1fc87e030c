import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { button, expect, startFresh, test } from '../../e2e/app';
import { recordPainSixWithLeftKnee } from '../../e2e/check-in';
import { printToPdf, watchPrinting } from '../../e2e/report';

const { name, version } = JSON.parse(readFileSync('package.json', 'utf8'));
const run = (program: string, args: string[], cwd = '.') =>
  execFileSync(program, args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

const SOURCES = {
  'the tarball of npm pack': (folder: string) => {
    run('npm', ['pack', '--ignore-scripts=false', '--loglevel=error', '--pack-destination', folder]);
    return join(folder, `${name}-${version}.tgz`);
  },
  'a git URL of the last commit': () => `git+${pathToFileURL(process.cwd())}`,
};

for (const [source, prepare] of Object.entries(SOURCES)) {
  test(`installed from ${source}, the command serves the app`, async ({ page, context, baseURL }) => {
    const folder = mkdtempSync(join(tmpdir(), 'recovery-package-'));
    writeFileSync(join(folder, 'package.json'), '{}');
    run('npm', ['install', '--ignore-scripts=false', '--no-audit', prepare(folder)], folder);
    const command = join(folder, 'node_modules/.bin', name);
    expect(run(command, ['--version'], folder)).toBe(`${version}\n`);
    expect(run(command, ['--help'], folder)).toContain('--port NUMBER');

    const server = spawn(command, ['--port', new URL(baseURL).port], { cwd: folder });
    try {
      expect(String(await once(server.stdout, 'data'))).toContain(baseURL);
      const saveAsPdf = await watchPrinting(page);
      await startFresh(page);
      await recordPainSixWithLeftKnee(page);
      await page.reload();
      await button(page, 'Report').click();
      const { pages } = await printToPdf(context, (await saveAsPdf()).html);
      expect(pages[0]).toMatch(/Left knee.*7/);
    } finally {
      server.kill();
      rmSync(folder, { recursive: true });
    }
  });
}
