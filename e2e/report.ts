import { execFileSync } from 'node:child_process';
import type { BrowserContext, Page } from '@playwright/test';
import { button, expect } from './app';

export interface Pdf {
  /** The text of each page, in reading order, with single spaces. */
  pages: string[];
  /** Each page's text cell by cell, without white space: it reads the same wherever a font wraps the lines. */
  unwrapped: string[];
  /** "595 x 842", in points. */
  size: string;
  /** Pictures made of pixels. Charts drawn as vectors add none. */
  images: number;
}

export const unwrap = (text: string) => text.replace(/\s/g, '');

const poppler = (program: string, pdf: Buffer, ...args: string[]) =>
  execFileSync(program, args, { input: pdf }).toString();

/** Prints with Chromium, as Save as PDF and Android do, and reads the result back with Poppler. */
export async function printToPdf(context: BrowserContext, html: string): Promise<Pdf> {
  const page = await context.newPage();
  await page.setContent(html);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  await page.close();
  const [, width, height] = /Page size: +([\d.]+) x ([\d.]+)/.exec(poppler('pdfinfo', pdf, '-'))!;
  return {
    pages: poppler('pdftotext', pdf, '-layout', '-', '-')
      .split('\f')
      .slice(0, -1)
      .map((text) => text.replace(/\s+/g, ' ').trim()),
    unwrapped: poppler('pdftotext', pdf, '-raw', '-', '-').split('\f').slice(0, -1).map(unwrap),
    size: `${Math.round(+width!)} x ${Math.round(+height!)}`,
    images: poppler('pdfimages', pdf, '-list', '-').trim().split('\n').length - 2,
  };
}

export function expectFooterOnEveryPage({ pages }: Pdf) {
  pages.forEach((text, index) => {
    expect(text).toContain('Self-reported. Not medical advice.');
    expect(text).toContain(`page ${index + 1} of ${pages.length}`);
  });
}

/** A headless browser has no print dialog, so this notes what would have been in it. Call it before the app loads. */
export async function watchPrinting(page: Page) {
  const printed: { html: string; fileName: string }[] = [];
  await page.exposeFunction('notePrint', (html: string, fileName: string) =>
    printed.push({ html, fileName }),
  );
  await page.addInitScript(() => {
    window.print = () => {
      const { notePrint } = window.parent as unknown as { notePrint(html: string, name: string): void };
      notePrint(`<!doctype html>${document.documentElement.outerHTML}`, window.parent.document.title);
      window.dispatchEvent(new Event('afterprint'));
    };
  });
  return async (name: string | RegExp = 'Save as PDF') => {
    const before = printed.length;
    await button(page, name).click();
    await expect.poll(() => printed.length).toBe(before + 1);
    return printed.at(-1)!;
  };
}
