import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { causeOf } from '@/core/wording';
import { startHealth } from '@/features/health';
import { startReminders } from '@/features/reminders';
import { startSync } from '@/features/sync';
import { currentPath, loadPath } from '@/platform/address';
import { claimDatabase } from '@/platform/database';
import { hideSplash } from '@/platform/splash';
import { useAttempt } from '@/state/save';
import {
  openDemoServices,
  openRealServices,
  SessionContext,
  type Services,
  type Session,
} from '@/state/services';
import { DemoFrame } from './DemoFrame';
import { homePath, isDemoPath } from './linking';
import { Navigation } from './Navigation';
import { OpenElsewhereScreen, RecoveryScreen } from './UnopenedScreens';

type Opening =
  { is: 'opening' } | { is: 'elsewhere' } | { is: 'failed'; cause: string } | { is: 'open'; real: Services };

export function StartUp(): ReactElement | null {
  const [opening, setOpening] = useState<Opening>({ is: 'opening' });
  const [tries, setTries] = useState(0);

  useEffect(() => {
    claimDatabase(() => setOpening({ is: 'elsewhere' }))
      .then(openRealServices)
      .then(
        (real) => setOpening({ is: 'open', real }),
        (error: unknown) => {
          setOpening({ is: 'failed', cause: causeOf(error) });
          hideSplash();
        },
      );
  }, [tries]);

  switch (opening.is) {
    case 'opening':
      return null;
    case 'elsewhere':
      return <OpenElsewhereScreen />;
    case 'failed':
      return <RecoveryScreen cause={opening.cause} onRetry={() => setTries(tries + 1)} />;
    case 'open':
      return <OpenApp real={opening.real} />;
  }
}

function OpenApp({ real }: { real: Services }): ReactElement | null {
  const attempt = useAttempt();
  const [wantsDemo, setWantsDemo] = useState(() => isDemoPath(currentPath()));
  const [demo, setDemo] = useState<Services | null>(null);

  // These serve the real data whatever is showing: a dose is still due while someone looks at the demo.
  useEffect(() => {
    const stops = [startReminders, startHealth, startSync].map((start) => start(real));
    return () => stops.forEach((stop) => stop());
  }, [real]);

  useEffect(() => {
    if (!wantsDemo) return;
    void attempt('The sample data could not be made.', openDemoServices).then((opened) =>
      opened ? setDemo(opened.value) : setWantsDemo(false),
    );
    return () => setDemo(null);
  }, [wantsDemo, attempt]);

  const services = wantsDemo ? demo : real;
  const session = useMemo((): Session | null => {
    const showDemo = (shown: boolean): void => {
      if (!loadPath(homePath(shown))) setWantsDemo(shown);
    };
    return services && { ...services, showDemo };
  }, [services]);

  if (!session) return null;
  return (
    <SessionContext value={session}>
      {session.isDemo ? (
        <DemoFrame>
          <Navigation />
        </DemoFrame>
      ) : (
        <Navigation />
      )}
    </SessionContext>
  );
}
