// Prints, as JSON, what the app would read from a file: npm run -s inspect -- FILE
import { resolve } from 'node:path';
import { causeOf, Refusal } from '@/core/wording';
import { inspectHandoutFile } from './inspect/handout';
import { inspectImportFile } from './inspect/import-file';

async function inspect(name: string | undefined): Promise<unknown> {
  if (!name)
    throw new Refusal(
      'Usage: npm run -s inspect -- FILE (a handout as .txt, a CSV diary or a Health export)',
    );
  // npm runs scripts from the project's root, wherever it was called.
  const path = resolve(process.env.INIT_CWD ?? '', name);
  return /\.txt$/i.test(path) ? inspectHandoutFile(path) : inspectImportFile(path);
}

inspect(process.argv[2]).then(
  (result) => console.log(JSON.stringify(result, null, 2)),
  (error: unknown) => {
    console.error(causeOf(error));
    process.exitCode = 1;
  },
);
