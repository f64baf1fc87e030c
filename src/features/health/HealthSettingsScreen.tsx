import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { HEALTH_HISTORY_DAYS, type HealthStore } from '@/core/health';
import { countOf, joinDetails } from '@/core/wording';
import { healthLink, readHealthExtent, removeHealthDays, unlinkHealth } from '@/data/health';
import { useMoment } from '@/state/moment';
import { useRead } from '@/state/read';
import type { ScreenProps } from '@/state/routes';
import { useAttempt, useSave } from '@/state/save';
import { useServices } from '@/state/services';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useFeedback } from '@/ui/feedback';
import { useFormats } from '@/ui/formats';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { ConnectButton } from './ConnectButton';
import { updatedText, useHealthStore } from './status';
import { StoreCard } from './StoreCard';

function LinkCard({ store }: { store: HealthStore }): ReactElement | null {
  const link = useRead(healthLink.read);
  const [moment, formats, save, attempt] = [useMoment(), useFormats(), useSave(), useAttempt()];
  if (!link) return null;
  const isLinked = link.state === 'linked';
  return (
    <StoreCard store={store} link={link}>
      {link.lastReadAt !== null && <Text>{updatedText(link.lastReadAt, moment, formats)}</Text>}
      {isLinked && <ConnectButton store={store} label={`Read the last ${HEALTH_HISTORY_DAYS} days again`} />}
      <Button
        label={`Open ${store.name}`}
        variant="neutral"
        onPress={() => attempt(`${store.name} did not open.`, store.openSettings)}
      />
      {isLinked && (
        <Button
          label="Disconnect"
          variant="neutral"
          onPress={() => save(unlinkHealth, { announce: 'Disconnected. Earlier days are kept.' })}
        />
      )}
    </StoreCard>
  );
}

function KeptDaysCard(): ReactElement | null {
  const extent = useRead(readHealthExtent);
  const [formats, feedback, save] = [useFormats(), useFeedback(), useSave()];
  if (!extent) return null;
  const days = countOf(extent.days, 'day');

  const remove = async (): Promise<void> => {
    const confirmed = await feedback.confirm({
      title: `Remove ${days} of health data?`,
      message:
        'This also stops reading from your phone. Your check-ins and your phone’s own health app are not changed.',
      confirmLabel: 'Remove',
    });
    if (confirmed) await save(removeHealthDays, { announce: 'Health data removed' });
  };

  return (
    <Card title="Kept on this device">
      <Text>{joinDetails(days, formats.range(extent))}</Text>
      <Button label="Remove health data" variant="neutral" onPress={remove} />
    </Card>
  );
}

export function HealthSettingsScreen({ navigation }: ScreenProps<'HealthSettings'>): ReactElement {
  const store = useHealthStore();
  const { isDemo } = useServices();
  const withoutStore = isDemo
    ? 'The demo’s figures are invented. It never reads your phone’s health data.'
    : 'A browser cannot read Apple Health or Health Connect. The phone app can.';
  return (
    <Screen title="Health data" onBack={navigation.goBack}>
      {store && <LinkCard store={store} />}
      <Card title="Bring in your history">
        {!store && <Text>{withoutStore}</Text>}
        <Text variant="secondary">
          An Apple Health export adds steps, active minutes, resting heart rate, sleep and walking speed, as
          far back as it goes.
        </Text>
        <Button label="Import a file" icon={FileUp} onPress={() => navigation.navigate('Import')} />
      </Card>
      <KeptDaysCard />
    </Screen>
  );
}
