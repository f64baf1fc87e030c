import type { ReactElement } from 'react';
import { isUpcoming, whenInWords, type CareRecord } from '@/core/records';
import { joinDetails, joinLines } from '@/core/wording';
import { useMoment } from '@/state/moment';
import { useNavigator } from '@/state/routes';
import { useFormats } from '@/ui/formats';
import { ListRow } from '@/ui/ListRow';
import { DateBadge } from './DateBadge';

interface RecordRowProps {
  record: CareRecord;
  extra?: string | false;
  withoutTime?: boolean;
}

export function RecordRow({ record, extra, withoutTime }: RecordRowProps): ReactElement {
  const navigator = useNavigator();
  const moment = useMoment();
  const formats = useFormats();
  return (
    <ListRow
      leading={<DateBadge date={record.date} upcoming={isUpcoming(record, moment)} />}
      title={record.title}
      detail={joinLines(
        joinDetails(
          whenInWords(withoutTime ? { ...record, time: null } : record, moment, formats),
          record.place,
        ),
        extra,
      )}
      onPress={() => navigator.navigate('Record', { id: record.id })}
    />
  );
}
