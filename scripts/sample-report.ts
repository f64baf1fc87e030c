// Makes docs/sample-report.pdf: the demo's report since its last appointment, on a fixed day.
import { randomUUID } from 'node:crypto';
import { chromium } from '@playwright/test';
import { writeReport } from '@/core/report/report';
import { createFormats, instantAt } from '@/core/time';
import { seedDemo } from '@/data/demo';
import { readReportContent } from '@/data/reports';
import { openStore } from '@/data/store';
import config from '../playwright.config.mjs';
import { nodeDatabase } from './node-database';

const ZONE = 'Europe/London';
const PATH = 'docs/sample-report.pdf';

async function main(): Promise<void> {
  const clock = { now: () => instantAt('2026-04-27', '08:05', ZONE), zone: () => ZONE };
  const store = await openStore({ database: nodeDatabase(), clock, newId: randomUUID });
  await seedDemo(store);
  const formats = createFormats({ tag: 'en-GB', hour12: false, firstWeekday: 1 });
  const report = writeReport(await store.read((db) => readReportContent(db, null)), formats);

  const browser = await chromium.launch(config.use?.launchOptions);
  try {
    const page = await browser.newPage();
    await page.setContent(report.html);
    await page.pdf({ path: PATH, preferCSSPageSize: true, tagged: true });
  } finally {
    await browser.close();
  }
  console.log(`${PATH}: ${report.pages} pages`);
}

void main();
