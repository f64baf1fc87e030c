import {
  closeSync,
  mkdirSync,
  openSync,
  readdirSync,
  readFileSync,
  readSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { chromium, test, type BrowserContext } from '@playwright/test';
import { addDays } from '../src/core/time';
import { button, expect, heading, onboard } from './app';
import { chooseImport, openImport } from './import-file';

/** Enough that writing the commit's pages takes long enough to be cut short. */
const DAYS = 6000;
const DIARY = `date,pain,note\n${Array.from(
  { length: DAYS },
  (_, day) => `${addDays('1985-01-01', day)},5,${'sore '.repeat(190)}\n`,
).join('')}`;
/** expo-sqlite starts each of its files with a header that holds the file's name. */
const HEADER_BYTES = 4096;

function databaseFileIn(profile: string) {
  const folder = join(profile, 'Default', 'File System');
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .map((name) => join(folder, name))
    .find((path) => statSync(path).isFile() && /^[^\0]*recovery\.db\0/.test(readFileSync(path, 'latin1')));
}

/** SQLite's own header, which a commit writes before its other pages. */
function sqliteHeaderOf(file: string) {
  const [descriptor, header] = [openSync(file, 'r'), Buffer.alloc(100)];
  readSync(descriptor, header, { position: HEADER_BYTES });
  closeSync(descriptor);
  return header.toString('hex');
}

/** Playwright starts the browser in a process group of its own, which has the browser's id. */
async function processGroupOf(context: BrowserContext) {
  const session = await context.browser().newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  return -processInfo.find(({ type }) => type === 'browser').id;
}

test('a browser killed in the middle of a write keeps all of it or none, and all that came before', async ({
  launchOptions,
}, testInfo) => {
  const profile = testInfo.outputPath('profile');
  mkdirSync(profile, { recursive: true });
  async function start() {
    const context = await chromium.launchPersistentContext(profile, launchOptions);
    const page = await context.newPage();
    await page.goto('/');
    return { context, page };
  }

  const first = await start();
  await onboard(first.page);
  await first.page.getByRole('radio', { name: 'Pain 6 of 10' }).click();
  await openImport(first.page);
  await chooseImport(first.page, 'diary.csv', DIARY);
  const processGroup = await processGroupOf(first.context);
  await expect(button(first.page, 'Import')).toBeEnabled();
  const file = databaseFileIn(profile);
  const before = sqliteHeaderOf(file);
  await button(first.page, 'Import').click();
  await expect.poll(() => sqliteHeaderOf(file), { intervals: [1], timeout: 60_000 }).not.toBe(before);
  const ended = first.context.waitForEvent('close');
  process.kill(processGroup, 'SIGKILL');
  await ended;

  const second = await start();
  await expect(heading(second.page, 'Today')).toBeVisible();
  await expect(second.page.getByRole('radio', { name: 'Pain 6 of 10' })).toBeChecked();
  await second.context.close();

  const copy = testInfo.outputPath('recovery.db');
  writeFileSync(copy, readFileSync(file).subarray(HEADER_BYTES));
  const database = new DatabaseSync(copy);
  const valueOf = (query: string) => Object.values(database.prepare(query).get())[0];
  expect(valueOf('pragma integrity_check')).toBe('ok');
  const checkIns = valueOf('select count(*) from checkIns');
  expect([1, 1 + DAYS]).toContain(checkIns);
  expect(valueOf(`select count(*) from changes where tableName = 'checkIns'`)).toBe(checkIns);
  database.close();
});
