import { useState, type ReactElement } from 'react';
import { SOURCE_TEXT_LIMIT } from '@/core/exercises';
import { readHandout, type Handout } from '@/core/handout';
import { causeOf } from '@/core/wording';
import { readOpenPrograms } from '@/data/exercises';
import { useLeaveGuard } from '@/state/leave-guard';
import { useToday } from '@/state/moment';
import { useSteadyRead } from '@/state/read';
import type { ScreenProps } from '@/state/routes';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useFeedback } from '@/ui/feedback';
import { Gone } from '@/ui/Gone';
import { Screen } from '@/ui/Screen';
import { TextField } from '@/ui/TextField';
import { PastePreview } from './PastePreview';

const NOTHING_FOUND =
  'No exercise was found. Give each a line with its name and amount, such as “Heel slides 3 x 10, twice a day”.';
const START_AGAIN = {
  title: 'Change the text?',
  message: 'It will be read again, without your answers and edits.',
  confirmLabel: 'Change the text',
  cancelLabel: 'Keep my answers',
};

export function PasteProgramScreen({ navigation, route }: ScreenProps<'PasteProgram'>): ReactElement | null {
  const programId = route.params?.programId;
  const feedback = useFeedback();
  const open = useSteadyRead(readOpenPrograms, useToday(), programId);
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<string>();
  const [handout, setHandout] = useState<Handout | null>(null);
  const leave = useLeaveGuard(text.trim() !== '');
  if (!open) return null;
  if (programId && open.programs.length === 0) return <Gone what="Program" />;

  if (handout) {
    return (
      <PastePreview
        text={text}
        handout={handout}
        open={open}
        programId={programId}
        onEditText={async (hasChoices) =>
          (!hasChoices || (await feedback.confirm(START_AGAIN))) && setHandout(null)
        }
        onSaved={() => leave()}
      />
    );
  }

  const read = (): void => {
    try {
      const found = readHandout(text);
      if (found.exercises.length + found.ended.length > 0) setHandout(found);
      else setProblem(NOTHING_FOUND);
    } catch (error) {
      setProblem(causeOf(error));
    }
  };

  return (
    <Screen
      title={programId ? 'Paste an update' : 'Paste a program'}
      subtitle={programId && open.programs[0]?.name}
      onBack={navigation.goBack}
      footer={<Button label="Read it" onPress={read} />}
    >
      <Card>
        <TextField
          label="Handout or message"
          hint="It is read on this device. You check everything before it is saved."
          placeholder={'Quad sets 3 x 10, hold 5 s, 3 times a day\nHeel slides x 15, twice a day'}
          multiline
          lines={10}
          autoFocus
          autoCorrect={false}
          limit={SOURCE_TEXT_LIMIT}
          value={text}
          onChange={(typed) => {
            setText(typed);
            setProblem(undefined);
          }}
          error={problem}
        />
      </Card>
    </Screen>
  );
}
