import type { ReactElement } from 'react';
import type { SyncQuestion } from '@/core/sync/link';
import { QUESTIONS } from '@/core/sync/status';
import { eraseHereToo } from '@/data/erase';
import { keepAndMerge, stopSyncing } from '@/data/sync/choices';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useFeedback } from '@/ui/feedback';
import { Text } from '@/ui/Text';
import { useChoice } from './choice';

export function QuestionCard({
  question,
  isErasing,
}: {
  question: SyncQuestion;
  isErasing: boolean;
}): ReactElement {
  const feedback = useFeedback();
  const choose = useChoice();

  const erase = async (): Promise<void> => {
    const isSure = await feedback.confirm({
      title: 'Erase everything on this device?',
      message: 'Every entry, attachment and reminder here is deleted. This can’t be undone.',
      confirmLabel: 'Erase everything',
    });
    if (isSure && (await choose('Erasing did not finish.', eraseHereToo)))
      feedback.toast({ message: 'All data deleted' });
  };

  return (
    <Card title="Sync is paused">
      <Text>{QUESTIONS[question.kind]} Nothing on this device has changed.</Text>
      {isErasing && (
        <Text>So your delete has not erased what is in iCloud. Merging brings all of it to this device.</Text>
      )}
      {question.kind === 'erased-elsewhere' && (
        <Button label="Erase here too" variant="neutral" onPress={erase} />
      )}
      <Button
        label="Keep and merge"
        variant="neutral"
        onPress={() => choose('Not merged.', ({ engine }) => keepAndMerge(engine))}
      />
      <Button
        label="Stop syncing"
        variant="neutral"
        onPress={() => choose('Sync is still on.', ({ engine }) => stopSyncing(engine))}
      />
      <Text variant="secondary">
        Merging sends this device’s entries to the cloud and to every device that syncs with it. Stopping
        keeps them here only.
      </Text>
    </Card>
  );
}
