import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useState, type ReactElement } from 'react';
import type { Question } from '@/core/records';
import type { LocalDate } from '@/core/time';
import { joinDetails } from '@/core/wording';
import { readOpenQuestions, readQuestionsAskedOn } from '@/data/records';
import { questions as questionTable } from '@/data/schema';
import { RivalValue } from '@/features/sync';
import { useToday } from '@/state/moment';
import { useRead } from '@/state/read';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useFormats } from '@/ui/formats';
import { ListRow } from '@/ui/ListRow';
import { StatusMark } from '@/ui/StatusMark';
import { Text } from '@/ui/Text';
import { QuestionEditor, type QuestionDraft } from './QuestionEditor';

interface QuestionListProps {
  title: string;
  questions: readonly Question[];
  /** Offers to add one. */
  open?: boolean;
}

export function QuestionList({ title, questions, open }: QuestionListProps): ReactElement | null {
  const today = useToday();
  const formats = useFormats();
  const [editing, setEditing] = useState<QuestionDraft | null>(null);
  if (!open && questions.length === 0) return null;
  return (
    <Card title={title}>
      {questions.length === 0 && (
        <Text variant="secondary">Open questions go at the top of your report.</Text>
      )}
      {questions.map((question) => (
        <Fragment key={question.id}>
          <ListRow
            title={question.text}
            leading={question.askedOn && <StatusMark status="done" />}
            detail={
              question.askedOn && joinDetails(formats.relativeDay(question.askedOn, today), question.answer)
            }
            onPress={() => setEditing(question)}
            trailing={
              question.askedOn ? undefined : (
                <Button
                  label="Asked"
                  spokenLabel={`Mark as asked: ${question.text}`}
                  onPress={() => setEditing({ ...question, askedOn: today })}
                />
              )
            }
          />
          {question.askedOn && (
            <RivalValue table={questionTable} rowId={question.id} field="answer" label="answer" />
          )}
        </Fragment>
      ))}
      {open && (
        <Button
          label="Add a question"
          icon={Plus}
          onPress={() => setEditing({ text: '', askedOn: null, answer: null })}
        />
      )}
      {editing && <QuestionEditor draft={editing} onClose={() => setEditing(null)} />}
    </Card>
  );
}

/** What is still to ask at an appointment that is today or ahead, and what was asked on its day. */
export function AppointmentQuestions({ date }: { date: LocalDate }): ReactElement {
  const today = useToday();
  const open = useRead(readOpenQuestions);
  const asked = useRead(readQuestionsAskedOn, date);
  return (
    <>
      {open && date >= today && <QuestionList title="Questions to ask" questions={open} open />}
      {asked && <QuestionList title="Asked" questions={asked} />}
    </>
  );
}
