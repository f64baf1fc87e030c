import { useMemo, useState, type ReactElement } from 'react';
import type { CheckInAnswers } from '@/core/check-ins';
import {
  DIARY_FIELDS,
  fieldName,
  quoted,
  readDiary,
  type DayChange,
  type DiaryChoices,
  type DiaryTable,
} from '@/core/import';
import { capitalised, countOf, joinDetails } from '@/core/wording';
import { importDiary, readDiaryChanges } from '@/data/diary-import';
import { useToday } from '@/state/moment';
import { useRead } from '@/state/read';
import { useSave } from '@/state/save';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { Chips } from '@/ui/Chips';
import { useFeedback } from '@/ui/feedback';
import { useFormats } from '@/ui/formats';
import { Text } from '@/ui/Text';
import { ColumnsCard } from './ColumnsCard';
import { Counts, DateSpan } from './Counts';
import { PagedCard } from './PagedCard';
import { describeProblem, PreviewScreen, type PreviewProps } from './PreviewScreen';

type Answer = CheckInAnswers[keyof CheckInAnswers] | undefined;

function answerText(answer: Answer): string {
  if (typeof answer === 'boolean') return answer ? 'yes' : 'no';
  return typeof answer === 'string' ? quoted(answer) : String(answer);
}

function answersText(answers: Partial<CheckInAnswers> | null, entered?: CheckInAnswers | null): string {
  return joinDetails(
    ...DIARY_FIELDS.map((field) => {
      if (field === 'date' || (answers?.[field] ?? null) === null) return null;
      const inFile = answerText(answers?.[field]);
      return `${fieldName(field)} ${entered ? `${answerText(entered[field])} here, ${inFile} in the file` : inFile}`;
    }),
  );
}

function DiarySummary({ total, changes }: { total: number; changes: DayChange[] }): ReactElement {
  const added = changes.filter(({ entered }) => !entered).length;
  const differing = changes.filter(({ clashes }) => clashes).length;
  const days = {
    New: added,
    'With more answers': changes.length - added - differing,
    'Different here': differing,
    'Already here': total - changes.length,
  };
  return (
    <>
      <Counts days={days} />
      {changes.length === 0 && <Text variant="row">There is nothing new to import.</Text>}
    </>
  );
}

export function DiaryPreview({
  table,
  onImported,
  ...screen
}: PreviewProps & { table: DiaryTable }): ReactElement {
  const today = useToday();
  const formats = useFormats();
  const save = useSave();
  const feedback = useFeedback();
  const [choices, setChoices] = useState<DiaryChoices>({ columns: {} });
  const [isSaving, setSaving] = useState(false);
  const diary = useMemo(() => readDiary(table, choices, today), [table, choices, today]);
  const { columnQuestion, orderQuestion, entries, problems } = diary;
  const found = useRead(readDiaryChanges, entries);
  const changes = columnQuestion || (orderQuestion && !choices.order) ? undefined : found;
  const differing = changes?.filter(({ clashes }) => clashes) ?? [];

  const askAboutClashes = (): Promise<'keep' | 'replace' | null> =>
    feedback.choose({
      title: `The file differs from what you entered on ${countOf(differing.length, 'day')}`,
      message: 'New days and unanswered scores are filled in either way.',
      options: [
        { value: 'keep', label: 'Keep what I entered', primary: true },
        { value: 'replace', label: 'Use the file’s answers' },
      ],
    });

  const run = async (): Promise<void> => {
    const onClash = differing.length > 0 ? await askAboutClashes() : 'keep';
    if (!onClash) return;
    setSaving(true);
    const saved = await save((tx) => importDiary(tx, entries, onClash));
    if (!saved) return setSaving(false);
    const { value: days, undo } = saved;
    feedback.toast(
      days > 0 ? { message: `Imported ${countOf(days, 'day')}`, undo } : { message: 'Nothing changed' },
    );
    onImported();
  };

  // A diary without a readable row may only need its columns corrected.
  const readiness =
    !changes || entries.length === 0 ? 'waiting' : changes.length > 0 ? 'ready' : 'nothing-new';
  return (
    <PreviewScreen {...screen} state={isSaving ? 'saving' : readiness} onImport={run}>
      {columnQuestion && <Banner title="Choose a column below" message={columnQuestion} />}
      {orderQuestion && (
        <Card>
          <Chips
            label={orderQuestion.text}
            options={orderQuestion.options.map(({ order, written, date }) => ({
              value: order,
              label: `${capitalised(order.replace('-', ' '))}: ${written} is ${formats.fullDate(date)}`,
            }))}
            value={choices.order ?? null}
            onChange={(order) => setChoices({ ...choices, order })}
          />
        </Card>
      )}
      {changes && (
        <Card title="Diary">
          <DateSpan days={entries} />
          <DiarySummary total={entries.length} changes={changes} />
        </Card>
      )}
      <PagedCard
        title={`${countOf(problems.length, 'row')} left out`}
        items={problems}
        describe={describeProblem}
      />
      <PagedCard
        title="Different here"
        items={differing}
        describe={({ date, clashes, entered }) => ({
          heading: formats.fullDate(date),
          detail: answersText(clashes, entered),
        })}
      />
      <PagedCard
        title="To be added"
        items={changes?.filter(({ fills }) => fills) ?? []}
        describe={({ date, fills }) => ({ heading: formats.fullDate(date), detail: answersText(fills) })}
      />
      <ColumnsCard
        table={table}
        diary={diary}
        onChange={(columns) =>
          setChoices({ columns, order: columns.date === diary.columns.date ? choices.order : undefined })
        }
      />
    </PreviewScreen>
  );
}
