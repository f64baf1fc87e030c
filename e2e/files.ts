import { readFileSync, writeFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { button, test } from './app';

export const pdfOfSize = (name: string, size: number) => ({
  name,
  buffer: Buffer.concat([Buffer.from('%PDF-1.4\n')], size),
});

/** The file goes by way of the disk, because Playwright takes many seconds to hand a page a large buffer. */
export async function chooseFile(page: Page, buttonName: string | RegExp, { name, buffer }) {
  const path = test.info().outputPath(name);
  writeFileSync(path, buffer);
  const choosing = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await choosing).setFiles(path);
}

export async function download(page: Page, buttonName: string | RegExp) {
  const downloading = page.waitForEvent('download');
  await button(page, buttonName).click();
  const file = await downloading;
  return { name: file.suggestedFilename(), buffer: readFileSync(await file.path()) };
}
