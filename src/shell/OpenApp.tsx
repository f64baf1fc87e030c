import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { LockGate } from '@/features/lock';
import { currentPath, loadPath } from '@/platform/address';
import { openDemoServices, SessionContext, useServices, type Services } from '@/state/services';
import { BackgroundWork } from './BackgroundWork';
import { DemoFrame } from './DemoFrame';
import { homePath, isDemoPath } from './linking';
import { Navigation } from './Navigation';
import { answerPolicyRequests } from './policy-requests';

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
  useEffect(() => answerPolicyRequests(), []);
  return (
    <SessionContext value={session}>
      <LockGate>{isDemo ? <Demo /> : <Navigation />}</LockGate>
      <BackgroundWork real={real} isDemoShown={isDemo} />
    </SessionContext>
  );
}
