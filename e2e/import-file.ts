import type { Page } from '@playwright/test';
import { button } from './app';
import { chooseFile } from './files';

export async function openImport(page: Page) {
  await button(page, 'Settings').click();
  await button(page, /^Import a file/).click();
}

export const chooseImport = (page: Page, name: string, buffer: string | Uint8Array) =>
  chooseFile(page, 'Choose a file', { name, buffer });
