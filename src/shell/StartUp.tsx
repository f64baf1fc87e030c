import { useEffect, useState, type ReactElement } from 'react';
import { causeOf } from '@/core/wording';
import { todayRoutes } from '@/features/today';
import { claimDatabase } from '@/platform/database';
import { applyFetchedUpdate } from '@/platform/offline';
import { hideSplash } from '@/platform/splash';
import { openRealServices, type Services } from '@/state/services';
import { preloadScreens } from './lazy-screens';
import { OpenApp } from './OpenApp';
import { OpenElsewhereScreen, RecoveryScreen } from './UnopenedScreens';

type Opening =
  { is: 'opening' } | { is: 'elsewhere' } | { is: 'failed'; cause: string } | { is: 'open'; real: Services };

export function StartUp(): ReactElement | null {
  const [opening, setOpening] = useState<Opening>({ is: 'opening' });
  const [tries, setTries] = useState(0);

  // While the database opens.
  useEffect(() => void preloadScreens([todayRoutes]), []);

  useEffect(() => {
    claimDatabase(() => setOpening({ is: 'elsewhere' }))
      .then(applyFetchedUpdate)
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
