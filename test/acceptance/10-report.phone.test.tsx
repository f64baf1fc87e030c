import { Directory, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { act } from 'react';
import { readSavedReports } from '@/data/reports';
import { press, see, startFresh } from '../phone/app';
import { sharedFile } from '../phone/sharing';
import { seedThirtyDays } from '../report';

test('check 10: a report of 30 days reaches the share sheet as a PDF, and can be shared again', async () => {
  const { store } = await startFresh('2026-03-31 21:00');
  await act(() => store.write(seedThirtyDays));
  await press('Report');

  jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error('The disk is full.'));
  await press('Share PDF');
  await see('The report was not shared. The disk is full.');
  expect(await store.read(readSavedReports)).toEqual([]);

  await press('Share PDF');
  const shared = await sharedFile(1);
  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ width: 595, height: 842, textZoom: 100 }),
  );
  expect(shared).toMatchObject({
    name: 'Recovery report 2026-03-02 to 2026-03-31 Sam Example.pdf',
    options: { mimeType: 'application/pdf' },
  });
  // Today's ankle pumps are not logged yet, so they are not counted yet.
  expect(shared.text).toMatch(
    /^%PDF.*<svg.*Exercises: 84% \(28\.5 of 34\).*75%.*Self-reported\. Not medical advice\./s,
  );
  expect(new Directory(Paths.cache, 'Print').list()).toEqual([]);

  await press(/^Earlier reports/);
  await press(/^Share PDF: report for 2 Mar – 31 Mar/);
  expect(await sharedFile(2)).toEqual(shared);
});
