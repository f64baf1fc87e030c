import type { ReactElement } from 'react';
import { View } from 'react-native';
import { syncStatus, type SyncFacts } from '@/core/sync/status';
import { wallClockAt } from '@/core/time';
import { useMoment } from '@/state/moment';
import { useServices } from '@/state/services';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useFormats } from '@/ui/formats';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { deviceOf } from './device';

export function StatusCard({ facts, onSignIn }: { facts: SyncFacts; onSignIn(): void }): ReactElement {
  const services = useServices();
  const formats = useFormats();
  const { zone, today } = useMoment();
  const { link, target, activity } = facts;
  const { headline, detail } = syncStatus(facts);
  const last = target && link.lastSync && wallClockAt(link.lastSync.at, zone);
  const progress = activity.phase === 'running' ? activity.progress : null;

  return (
    <Card>
      <View role="status">
        <Text variant="section">{headline}</Text>
        {detail ? <Text>{detail}</Text> : null}
      </View>
      {progress && <ProgressBar label={detail ?? headline} value={progress.done / progress.total} />}
      {last && (
        <Text variant="secondary">
          Last synced: {formats.relativeDay(last.date, today)}, {formats.time(last.time)}
        </Text>
      )}
      {(!target || activity.phase === 'failed') && !link.member?.erasing && (
        <Text variant="secondary">Everything still works, and is saved on this device.</Text>
      )}
      {target &&
        (activity.phase === 'failed' && activity.needsSignIn ? (
          <Button label="Sign in again" variant="primary" onPress={onSignIn} />
        ) : (
          // Never busy: a sync under way may have listed the folder before another device's latest entries.
          <Button
            label={link.member?.erasing ? 'Erase it now' : 'Sync now'}
            onPress={() => deviceOf(services).engine.sync()}
          />
        ))}
    </Card>
  );
}
