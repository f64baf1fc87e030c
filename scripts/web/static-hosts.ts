import { globSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';

/** Many hosts leave out `node_modules`, where Expo puts SQLite, and GitHub Pages leaves out `_expo` unless told. */
export function suitStaticHosts(output: string): void {
  renameSync(`${output}/assets/node_modules`, `${output}/assets/packages`);
  for (const script of globSync(`${output}/_expo/**/*.js`))
    writeFileSync(
      script,
      readFileSync(script, 'utf8').replaceAll('/assets/node_modules/', '/assets/packages/'),
    );
  writeFileSync(`${output}/.nojekyll`, '');
  rmSync(`${output}/metadata.json`);
}
