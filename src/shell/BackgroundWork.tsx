import { useEffect } from 'react';
import { removeUnusedFiles } from '@/data/attachments';
import { onboarded } from '@/data/profile';
import { startHealth } from '@/features/health';
import { startReminders } from '@/features/reminders';
import { startSync } from '@/features/sync';
import { askToKeepStorage, discardTemporaryCopies } from '@/platform/files';
import { keepAppOffline } from '@/platform/offline';
import { useLiveReading } from '@/state/read';
import { useAttempt } from '@/state/save';
import type { Services } from '@/state/services';

/** Serves the real data whatever is showing: a dose is still due while someone looks at the demo. */
export function BackgroundWork({ real, isDemoShown }: { real: Services; isDemoShown: boolean }): null {
  const attempt = useAttempt();
  const isSetUp = useLiveReading(true, onboarded.read, []).value;
  // The first screen waits for the same answer, and so gets its reads in ahead of this work.
  const mayStart = isSetUp !== undefined;

  useEffect(() => {
    if (!mayStart) return;
    void attempt('Old files could not be cleared away.', async () => {
      discardTemporaryCopies();
      await removeUnusedFiles(real.store, real.files);
    });
    void attempt('The app will not open offline.', keepAppOffline);
    const stops = [startReminders, startHealth, startSync].map((start) => start(real));
    return () => stops.forEach((stop) => stop());
  }, [attempt, mayStart, real]);

  // Firefox asks the person, so this waits until they have something to keep.
  const hasDataToKeep = isSetUp && !isDemoShown;
  useEffect(() => {
    if (hasDataToKeep) void attempt('The browser was not asked to keep your data.', askToKeepStorage);
  }, [attempt, hasDataToKeep]);
  return null;
}
