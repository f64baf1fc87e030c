import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { QUESTIONS } from '@/core/sync/status';
import { syncLink } from '@/data/sync/link';
import { useRead } from '@/state/read';
import { useNavigator } from '@/state/routes';
import { Banner } from '@/ui/Banner';

/** Shows only while sync is paused until the person answers. */
export function SyncQuestionBanner(): ReactElement | null {
  const navigator = useNavigator();
  const question = useRead(syncLink.read)?.question;
  if (!question) return null;
  return (
    <Banner
      icon={CloudOff}
      title="Sync is paused"
      message={QUESTIONS[question.kind]}
      action={{ label: 'Choose what to do', onPress: () => navigator.navigate('SyncSettings') }}
    />
  );
}
