import Bell from 'lucide-react-native/icons/bell';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { isUpcoming, leadInWords, RECORD_KIND_NAMES, reminderAt, whenInWords } from '@/core/records';
import { calendarFile } from '@/core/records/calendar-file';
import { deleteRecord, readRecord } from '@/data/records';
import { records } from '@/data/schema';
import { RivalValue } from '@/features/sync';
import { shareFile } from '@/platform/share';
import { useMoment } from '@/state/moment';
import { useRead } from '@/state/read';
import type { ScreenProps } from '@/state/routes';
import { useAttempt, useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useFormats } from '@/ui/formats';
import { Gone } from '@/ui/Gone';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { Attachments } from './Attachments';
import { AppointmentQuestions } from './QuestionList';

export function RecordScreen({ navigation, route }: ScreenProps<'Record'>): ReactElement | null {
  const record = useRead(readRecord, route.params.id);
  const moment = useMoment();
  const formats = useFormats();
  const save = useSave();
  const attempt = useAttempt();
  if (record === undefined) return null;
  if (record === null) return <Gone what="Record" />;

  const { id } = record;
  const isAhead = isUpcoming(record, moment);
  const remove = async (): Promise<void> => {
    if (await save((tx) => deleteRecord(tx, id), { toast: `${record.title} deleted` })) navigation.goBack();
  };

  return (
    <Screen
      title={RECORD_KIND_NAMES[record.kind].one}
      onBack={navigation.goBack}
      actions={<Button label="Edit" onPress={() => navigation.navigate('RecordForm', { id })} />}
    >
      <Card list title={record.title}>
        <ListRow icon={Clock} title={whenInWords(record, moment, formats)} />
        {record.place && <ListRow icon={MapPin} title={record.place} />}
        {record.reminderMin !== null && reminderAt(record.at, record.reminderMin) > moment.now && (
          <ListRow icon={Bell} title={leadInWords(record.reminderMin)} />
        )}
      </Card>
      {isAhead && (
        <Button
          label="Add to calendar"
          icon={CalendarPlus}
          variant="card"
          onPress={() =>
            attempt('The event was not shared.', () => shareFile(calendarFile(record, moment.now)))
          }
        />
      )}
      {record.notes && (
        <Card title="Notes">
          <Text selectable>{record.notes}</Text>
        </Card>
      )}
      <RivalValue table={records} rowId={id} field="notes" label="note" />
      {record.kind === 'appointment' && <AppointmentQuestions date={record.date} />}
      <Attachments ownerId={id} />
      <Button label="Delete record" variant="neutral" onPress={remove} />
    </Screen>
  );
}
