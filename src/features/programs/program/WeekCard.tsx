import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ExerciseAdherence, SessionTally } from '@/core/exercises';
import { eachDate, weekdayOf } from '@/core/time';
import { useNavigator } from '@/state/routes';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useFormats } from '@/ui/formats';
import { StatusMark, type Status } from '@/ui/StatusMark';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { useLargeText } from '@/ui/text-size';
import { radius, size, space } from '@/ui/theme';
import { figureText } from '../wording';

function statusOf({ credit, scheduled, skipped }: SessionTally): Status {
  if (scheduled === 0) return 'later';
  if (credit > 0) return credit === scheduled ? 'done' : 'partial';
  return skipped > 0 ? 'skipped' : 'missed';
}

export function WeekCard({ week }: { week: ExerciseAdherence }): ReactElement {
  const formats = useFormats();
  const navigator = useNavigator();
  const isLarge = useLargeText();
  const today = week.range.to;
  const openLog = (date: string): void => navigator.navigate('SessionLog', { date });

  return (
    <Card title="Last 7 days" aside={figureText(week.total)}>
      <View style={styles.days}>
        {eachDate(week.range).map((date, index) => {
          const tally = week.days[index];
          if (!tally) return null;
          const weekday = formats.weekday(weekdayOf(date));
          const counts = tally.scheduled > 0 ? `${tally.credit}/${tally.scheduled}` : null;
          return (
            <Tappable
              key={date}
              aria-label={`${weekday} ${counts ? `${counts} done` : 'nothing counted'}, ${formats.day(date)}. Session log`}
              onPress={() => openLog(date)}
              style={[styles.day, { width: isLarge ? '33.33%' : '14.28%' }]}
            >
              <Text variant="caption" strong={date === today} color={date === today ? 'ink' : 'ink2'}>
                {weekday}
              </Text>
              <StatusMark status={statusOf(tally)} />
              <Text variant="caption" centered>
                {counts ?? ' '}
              </Text>
            </Tappable>
          );
        })}
      </View>
      <Button label="Session log" onPress={() => openLog(today)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.rows, marginHorizontal: -space.buttons },
  day: { minHeight: size.control, alignItems: 'center', gap: 4, borderRadius: radius.bar },
});
