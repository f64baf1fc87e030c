import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScheduledDose } from '@/core/medications';
import { eachDate, weekdayOf, type DateRange } from '@/core/time';
import { useFormats } from '@/ui/formats';
import { StatusMark } from '@/ui/StatusMark';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { STATE_LOOKS } from './dose-wording';

/** One medication's last seven days: a row for each time of day, named by its latest time. */
export function WeekGrid({ doses, week }: { doses: ScheduledDose[]; week: DateRange }): ReactElement {
  const formats = useFormats();
  const dates = eachDate(week);
  const rows = [...new Map(doses.map(({ slotId, time }) => [slotId, time]))].sort(([, a], [, b]) =>
    a < b ? -1 : 1,
  );
  const spoken = doses.map(
    ({ date, time, state }) =>
      `${formats.weekdayInFull(weekdayOf(date))} ${formats.time(time)} ${STATE_LOOKS[state].word}`,
  );
  const labelStyle = { width: formats.hour12 ? 58 : 42 };

  return (
    <View accessible role="img" aria-label={spoken.join(', ')} style={styles.grid}>
      <View style={styles.row}>
        <View style={labelStyle} />
        {dates.map((date) => (
          <View key={date} style={styles.cell}>
            <Text variant="tab" strong={date === week.to} color={date === week.to ? 'ink' : 'ink2'}>
              {formats.weekday(weekdayOf(date))}
            </Text>
          </View>
        ))}
      </View>
      {rows.map(([slotId, time]) => (
        <View key={slotId} style={styles.row}>
          <Text variant="tab" color="ink2" style={labelStyle}>
            {formats.time(time)}
          </Text>
          {dates.map((date) => {
            const dose = doses.find((each) => each.slotId === slotId && each.date === date);
            return (
              <View key={date} style={styles.cell}>
                {dose && <StatusMark status={STATE_LOOKS[dose.state].status} />}
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: space.buttons },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1, alignItems: 'center' },
});
