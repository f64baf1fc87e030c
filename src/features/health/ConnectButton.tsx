import { useState, type ReactElement } from 'react';
import type { HealthAccess, HealthStore } from '@/core/health';
import { useAttempt } from '@/state/save';
import { useServices } from '@/state/services';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { accessProblem, connectHealth } from './refresh';

interface ConnectButtonProps {
  store: HealthStore;
  label: string;
}

/** Asks for access, reads the history, and says why if access is not to be had. */
export function ConnectButton({ store, label }: ConnectButtonProps): ReactElement {
  const services = useServices();
  const attempt = useAttempt();
  const [outcome, setOutcome] = useState<HealthAccess | 'asking' | null>(null);

  const connect = async (): Promise<void> => {
    setOutcome('asking');
    setOutcome((await attempt('Not connected.', () => connectHealth(services)))?.value ?? null);
  };

  return (
    <>
      <Button label={label} busy={outcome === 'asking'} onPress={connect} />
      {outcome && outcome !== 'asking' && outcome !== 'readable' && (
        <Text variant="secondary" role="alert">
          {accessProblem(store, outcome)}
        </Text>
      )}
    </>
  );
}
