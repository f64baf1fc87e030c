import { useState, type ReactElement } from 'react';
import { readAskedQuestions, readOpenQuestions } from '@/data/records';
import { useRead, useSteadyRead } from '@/state/read';
import type { ScreenProps } from '@/state/routes';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { QuestionList } from './QuestionList';

const PAGE = 20;

export function QuestionsScreen({ navigation }: ScreenProps<'Questions'>): ReactElement {
  const [shown, setShown] = useState(PAGE);
  const open = useRead(readOpenQuestions);
  const asked = useSteadyRead(readAskedQuestions, shown + 1);
  return (
    <Screen title="Questions" onBack={navigation.goBack}>
      {open && <QuestionList title="For your next appointment" questions={open} open />}
      {asked && <QuestionList title="Asked" questions={asked.slice(0, shown)} />}
      {asked && asked.length > shown && (
        <Button label="Show more" variant="card" onPress={() => setShown(shown + PAGE)} />
      )}
    </Screen>
  );
}
