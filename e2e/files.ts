import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { button } from './app';

export const pdfOfSize = (name: string, size: number) => ({
  name,
  mimeType: 'application/pdf',
  buffer: Buffer.concat([Buffer.from('%PDF-1.4\n')], size),
});

export async function chooseFile(page: Page, buttonName: string | RegExp, file) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await choosing).setFiles(file);
}

export async function download(page: Page, buttonName: string | RegExp) {
  const downloading = page.waitForEvent('download');
  await button(page, buttonName).click();
  const file = await downloading;
  return {
    name: file.suggestedFilename(),
    mimeType: 'application/octet-stream',
    buffer: readFileSync(await file.path()),
  };
}
