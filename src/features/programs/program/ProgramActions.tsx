import Archive from 'lucide-react-native/icons/archive';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Pause from 'lucide-react-native/icons/pause';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { archiveProgram, countLoggedSessions, deleteProgram, type ProgramWithPlans } from '@/data/exercises';
import { useRead } from '@/state/read';
import { useNavigator } from '@/state/routes';
import { useSave } from '@/state/save';
import { Card } from '@/ui/Card';
import { useFeedback } from '@/ui/feedback';
import { ListRow } from '@/ui/ListRow';
import { sessionsThatGo } from '../wording';

interface ProgramActionsProps extends Pick<ProgramWithPlans, 'program' | 'plans'> {
  isArchived: boolean;
  onPause(): void;
}

export function ProgramActions({
  program: { id, name },
  plans,
  isArchived,
  onPause,
}: ProgramActionsProps): ReactElement | null {
  const navigator = useNavigator();
  const feedback = useFeedback();
  const save = useSave();
  const sessions = useRead(
    countLoggedSessions,
    plans.map(({ exercise }) => exercise.id),
  );
  if (sessions === undefined) return null;

  const archive = (): Promise<unknown> => save((tx) => archiveProgram(tx, id), { toast: `${name} archived` });
  const remove = async (): Promise<void> => {
    const archiveInstead = { value: 'archive', label: 'Archive instead', primary: true };
    const choice = await feedback.choose({
      title: `Delete ${name}?`,
      message: `${sessionsThatGo(sessions)}${isArchived ? '' : ' Archiving stops the schedule and keeps the record for reports.'}`,
      options: [...(isArchived ? [] : [archiveInstead]), { value: 'delete', label: 'Delete' }],
    });
    if (choice === 'archive') await archive();
    if (choice === 'delete' && (await save((tx) => deleteProgram(tx, id), { toast: `${name} deleted` })))
      navigator.goBack();
  };

  return (
    <Card list>
      {!isArchived && (
        <>
          <ListRow
            icon={ClipboardPaste}
            title="Paste an update"
            onPress={() => navigator.navigate('PasteProgram', { programId: id })}
          />
          <ListRow icon={Pause} title="Pause" onPress={onPause} />
          <ListRow icon={Archive} title="Archive" onPress={archive} />
        </>
      )}
      <ListRow icon={Trash} title="Delete" onPress={remove} />
    </Card>
  );
}
