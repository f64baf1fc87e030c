import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { safeFileName } from '@/core/storage';
import { shareFile } from '../share';
import type { Printer } from './contract';

export const printer: Printer = {
  action: 'Share PDF',
  render: async ({ html, paper: { width, height } }) => {
    // Margins are drawn by the document, since each platform honours a different way of setting them. Without a
    // fixed zoom, Android would enlarge the text by the person's font setting and overflow every page.
    const printed = new File((await printToFileAsync({ html, width, height, textZoom: 100 })).uri);
    try {
      return await printed.bytes();
    } finally {
      printed.delete();
    }
  },
  handOver: (title, bytes) => shareFile({ name: safeFileName(title, 'pdf'), mime: 'application/pdf', bytes }),
};
