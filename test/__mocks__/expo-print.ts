import { File, Paths } from 'expo-file-system';
import type { FilePrintOptions } from 'expo-print';

let printed = 0;

/** As on a phone, the PDF gets a meaningless name in the cache. In place of pages, this one holds the HTML. */
export const printToFileAsync = jest.fn(async ({ html = '' }: FilePrintOptions = {}) => {
  const file = new File(Paths.cache, 'Print', `${++printed}.pdf`);
  file.create({ intermediates: true });
  await file.write(new TextEncoder().encode(`%PDF-1.4\n${html}`));
  return { uri: file.uri, numberOfPages: 1 };
});
