import type { ReactElement } from 'react';
import type { SyncQuestion } from '@/core/sync/link';
import { QUESTIONS } from '@/core/sync/status';
import { eraseHereToo } from '@/data/erase';
import { acceptFolder, stopSyncing } from '@/data/sync/choices';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useFeedback } from '@/ui/feedback';
import { Text } from '@/ui/Text';
import { useChoice } from './choice';

function StopButton(): ReactElement {
  const choose = useChoice();
  return (
    <Button
      label="Stop syncing"
      variant="neutral"
      onPress={() => choose('Sync is still on.', ({ engine }) => stopSyncing(engine))}
    />
  );
}

/** A delete-all has met data in iCloud that may be someone else's. */
export function UnknownCopyCard(): ReactElement {
  const feedback = useFeedback();
  const choose = useChoice();

  const erase = async (): Promise<void> => {
    const isSure = await feedback.confirm({
      title: 'Erase the copy in iCloud?',
      message: 'It belongs to the account that is signed in on this device now. This can’t be undone.',
      confirmLabel: 'Erase it',
    });
    if (isSure) await choose('The copy is not yet erased.', ({ engine }) => acceptFolder(engine));
  };

  return (
    <Card title="The iCloud copy is not erased">
      <Text>{QUESTIONS['other-account']} Erase it only if it is yours.</Text>
      <Button label="Erase it too" variant="neutral" onPress={erase} />
      <StopButton />
    </Card>
  );
}

export function QuestionCard({ question }: { question: SyncQuestion }): ReactElement {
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
      <Text variant="secondary">
        Merging sends this device’s entries to the cloud and to every device that syncs with it. Stopping
        keeps them here only.
      </Text>
      {question.kind === 'erased-elsewhere' && (
        <Button label="Erase here too" variant="neutral" onPress={erase} />
      )}
      <Button
        label="Keep and merge"
        variant="neutral"
        onPress={() => choose('Not merged.', ({ engine }) => acceptFolder(engine))}
      />
      <StopButton />
    </Card>
  );
}
