// Writes a migration for the schema's latest edits, then bundles all migrations as JSON, which the app,
// the tests and the scripts can import alike.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const FOLDER = 'src/data/migrations';

const options = [
  '--dialect=sqlite',
  '--schema=src/data/schema/index.ts',
  `--out=${FOLDER}`,
  ...process.argv.slice(2),
];
execFileSync(process.execPath, ['node_modules/drizzle-kit/bin.cjs', 'generate', ...options], {
  stdio: 'inherit',
});

const scripts = readMigrationFiles({ migrationsFolder: FOLDER }).map((migration) => migration.sql.join(''));
writeFileSync(`${FOLDER}/bundle.json`, `${JSON.stringify(scripts, null, 2)}\n`);
