import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { removeUnusedFiles } from '@/data/attachments';
import { onboarded } from '@/data/profile';
import { startHealth } from '@/features/health';
import { LockGate } from '@/features/lock';
import { startReminders } from '@/features/reminders';
import { startSync } from '@/features/sync';
import { currentPath, loadPath } from '@/platform/address';
import { askToKeepStorage, discardTemporaryCopies } from '@/platform/files';
import { keepAppOffline } from '@/platform/offline';
import { useLiveReading } from '@/state/read';
import { useAttempt } from '@/state/save';
import { openDemoServices, SessionContext, useServices, type Services } from '@/state/services';
import { DemoFrame } from './DemoFrame';
import { homePath, isDemoPath } from './linking';
import { Navigation } from './Navigation';
import { answerPolicyRequests } from './policy-requests';

/** Serves the real data whatever is showing: a dose is still due while someone looks at the demo. */
function useBackgroundWork(real: Services): void {
  const attempt = useAttempt();
  useEffect(() => {
    void attempt('Old files could not be cleared away.', async () => {
      discardTemporaryCopies();
      await removeUnusedFiles(real.store, real.files);
    });
    void attempt('The app will not open offline.', keepAppOffline);
    const stops = [startReminders, startHealth, startSync].map((start) => start(real));
    return () => stops.forEach((stop) => stop());
  }, [attempt, real]);
}

function OwnData(): ReactElement {
  const attempt = useAttempt();
  const isSetUp = useLiveReading(true, onboarded.read, []).value;
  // Firefox asks the person, so this waits until they have something to keep.
  useEffect(() => {
    if (isSetUp) void attempt('The browser was not asked to keep your data.', askToKeepStorage);
  }, [attempt, isSetUp]);
  return <Navigation />;
}

function Demo(): ReactElement | null {
  const { showDemo } = useServices();
  const [demo, setDemo] = useState<Services | null>(null);
  useEffect(() => {
    openDemoServices().then(setDemo, (error: unknown) =>
      setDemo(() => {
        throw error;
      }),
    );
  }, []);
  const session = useMemo(() => demo && { ...demo, showDemo }, [demo, showDemo]);
  return (
    session && (
      <SessionContext value={session}>
        <DemoFrame>
          <Navigation />
        </DemoFrame>
      </SessionContext>
    )
  );
}

export function OpenApp({ real }: { real: Services }): ReactElement {
  const [isDemo, setDemo] = useState(() => isDemoPath(currentPath()));
  const showDemo = useCallback((shown: boolean) => void (loadPath(homePath(shown)) || setDemo(shown)), []);
  const session = useMemo(() => ({ ...real, showDemo }), [real, showDemo]);
  useBackgroundWork(real);
  useEffect(() => answerPolicyRequests(), []);
  return (
    <SessionContext value={session}>
      <LockGate>{isDemo ? <Demo /> : <OwnData />}</LockGate>
    </SessionContext>
  );
}
