import Folder from 'lucide-react-native/icons/folder';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { RECORD_KIND_NAMES, RECORD_KINDS, type CareRecord, type RecordKind } from '@/core/records';
import { readOpenQuestions, readRecordList } from '@/data/records';
import { useToday } from '@/state/moment';
import { useRead, useSteadyRead } from '@/state/read';
import type { ScreenProps } from '@/state/routes';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Segmented } from '@/ui/Segmented';
import { TextField } from '@/ui/TextField';
import { RecordRow } from './RecordRow';

const PAST_AT_FIRST = 10;
const PAGE = 30;
const KINDS = RECORD_KINDS.map((kind) => ({ value: kind, label: RECORD_KIND_NAMES[kind].many }));
const NONE_YET: Record<RecordKind, { title: string; message: string }> = {
  appointment: { title: 'No appointments yet', message: 'Add your next visit to see it on Today' },
  test: { title: 'No tests yet', message: 'Keep blood tests and other results here' },
  imaging: { title: 'No imaging yet', message: 'Keep scans, X-rays and their reports here' },
};

function RecordGroup({
  title,
  records,
  showKind,
}: {
  title: string;
  records: CareRecord[];
  showKind: boolean;
}): ReactElement | null {
  const today = useToday();
  if (records.length === 0) return null;
  return (
    <Card list title={title}>
      {records.map((record) => (
        <RecordRow
          key={record.id}
          record={record}
          withoutTime={record.date < today}
          extra={showKind && RECORD_KIND_NAMES[record.kind].one}
        />
      ))}
    </Card>
  );
}

export function RecordsScreen({ navigation }: ScreenProps<'Records'>): ReactElement {
  const [kind, setKind] = useState<RecordKind>('appointment');
  const [query, setQuery] = useState<string | null>(null);
  const [mostPast, setMostPast] = useState(PAST_AT_FIRST);
  const list = useSteadyRead(readRecordList, kind, query ?? '', mostPast);
  const questions = useRead(readOpenQuestions);
  const isSearch = Boolean(query?.trim());
  const add = (): void => navigation.navigate('RecordForm', { kind });

  return (
    <Screen
      title="Records"
      actions={
        <>
          <Button label="Add" spokenLabel="Add a record" icon={Plus} onPress={add} />
          <Button
            label={query === null ? 'Search records' : 'Close search'}
            icon={query === null ? Search : X}
            iconOnly
            onPress={() => setQuery(query === null ? '' : null)}
          />
        </>
      }
      toolbar={
        query === null ? (
          <Segmented label="Kind of record" options={KINDS} value={kind} onChange={setKind} />
        ) : (
          <TextField
            label="Search all records"
            hideLabel
            placeholder="Title, place or notes"
            autoFocus
            returnKeyType="search"
            value={query}
            onChange={setQuery}
          />
        )
      }
    >
      {list &&
        list.upcoming.length + list.past.length === 0 &&
        (isSearch ? (
          <EmptyState icon={Search} title="No records match" message="Try another word" />
        ) : (
          <EmptyState icon={Folder} {...NONE_YET[kind]} action={{ label: 'Add', onPress: add }} />
        ))}
      {list && <RecordGroup title="Upcoming" records={list.upcoming} showKind={isSearch} />}
      {kind === 'appointment' && !isSearch && questions && (
        <Card list>
          <ListRow
            icon={MessageCircleQuestionMark}
            title="Questions to ask"
            detail={
              questions.length > 0
                ? `${questions.length} for your next appointment`
                : 'Note them as they come to mind'
            }
            onPress={() => navigation.navigate('Questions')}
          />
        </Card>
      )}
      {list && <RecordGroup title="Earlier" records={list.past} showKind={isSearch} />}
      {list?.hasMore && (
        <Button label="Show more" variant="card" onPress={() => setMostPast(mostPast + PAGE)} />
      )}
    </Screen>
  );
}
