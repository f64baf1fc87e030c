import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { MEDICAL_NOTICE } from '@/core/profile';
import { saveProfile } from '@/data/profile';
import { useNavigator } from '@/state/routes';
import { useSave } from '@/state/save';
import { useServices } from '@/state/services';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

export function NoticeStep({ onDone }: { onDone(): void }): ReactElement {
  const { showDemo, isDemo } = useServices();
  const navigator = useNavigator();
  const save = useSave();
  const accept = async (): Promise<void> => {
    if (await save((tx) => saveProfile(tx, { disclaimerAcceptedAt: tx.moment.now }))) onDone();
  };
  return (
    <Screen
      title="Recovery Tracker"
      subtitle="Your recovery, one tap at a time"
      footer={
        <>
          <Button label="I understand" onPress={accept} />
          {!isDemo && (
            <Button label="Look around with sample data" variant="card" onPress={() => showDemo(true)} />
          )}
        </>
      }
    >
      <Card list>
        <ListRow icon={Sun} title="Log in seconds" detail="Pain, exercises and doses" />
        <ListRow icon={FileText} title="Hand over a clear report" detail="For your physio or doctor" />
        <ListRow
          icon={Lock}
          title="Keep it to yourself"
          detail="No account, and we never see your data"
          onPress={() => navigator.navigate('Privacy')}
        />
      </Card>
      <Card title="Not a medical device">
        <Text>{MEDICAL_NOTICE}</Text>
      </Card>
    </Screen>
  );
}
