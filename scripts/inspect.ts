// Prints, as JSON, what the app would read from a file: npm run -s inspect -- FILE
import { resolve } from 'node:path';
import { causeOf, Refusal } from '@/core/wording';
import { inspectImportFile } from './inspect/import-file';

async function inspect(name: string | undefined): Promise<unknown> {
  if (!name) throw new Refusal('Usage: npm run -s inspect -- FILE (a CSV diary or a Health export)');
  // npm runs scripts from the project's root, wherever it was called.
  return inspectImportFile(resolve(process.env.INIT_CWD ?? '', name));
}

inspect(process.argv[2]).then(
  (result) => console.log(JSON.stringify(result, null, 2)),
  (error: unknown) => {
    console.error(causeOf(error));
    process.exitCode = 1;
  },
);
