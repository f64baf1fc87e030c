import type { Page } from '@playwright/test';
import { button } from './app';

export async function openImport(page: Page) {
  await button(page, 'Settings').click();
  await button(page, /^Import a file/).click();
}

export async function chooseFile(page: Page, name: string, content: string | Uint8Array) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a file').click(),
  ]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
