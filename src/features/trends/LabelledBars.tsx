import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countsText, percentOf, percentText, type Adherence } from '@/core/adherence';
import { lengthInDays, weekdayOf, type DateRange, type LocalDate } from '@/core/time';
import { countOf } from '@/core/wording';
import { useFormats } from '@/ui/formats';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { radius, space, useTheme } from '@/ui/theme';
import { ChartTable } from './chart/ChartTable';
import type { Chart } from './chart/model';

export interface CountedPeriod {
  period: DateRange;
  adherence: Adherence;
}

interface LabelledBarsProps {
  chart: Chart;
  bars: CountedPeriod[];
  isByDay: boolean;
  onOpenDay(date: LocalDate): void;
}

/** A few days or weeks, each with its figures. Pressing a day opens it, and pressing a week lists its days. */
export function LabelledBars({ chart, bars, isByDay, onOpenDay }: LabelledBarsProps): ReactElement {
  const { colors } = useTheme();
  const formats = useFormats();
  const [opened, setOpened] = useState<DateRange | null>(null);
  return (
    <View style={styles.bars}>
      {bars.map(({ period, adherence }) => {
        const partWeek = !isByDay && lengthInDays(period) < 7 && countOf(lengthInDays(period), 'day');

        const name = isByDay ? formats.weekday(weekdayOf(period.from)) : formats.day(period.from);
        const counts = adherence.scheduled > 0 && countsText(adherence);
        const spoken = [percentText(adherence), name, counts, partWeek].filter(Boolean).join(', ');
        return (
          <Tappable
            key={period.from}
            aria-label={`${chart.name}: ${spoken}.  ${isByDay ? 'Open day' : 'Show days'}`}
            onPress={() => (isByDay ? onOpenDay(period.from) : setOpened(period))}
            style={styles.bar}
          >
            <Text variant={isByDay ? 'caption' : 'secondary'} color="ink" strong>
              {percentText(adherence)}
            </Text>
            <View style={[styles.track, adherence.scheduled > 0 && { backgroundColor: colors.line }]}>
              <View style={{ height: `${percentOf(adherence) ?? 0}%`, backgroundColor: colors.accent }} />
            </View>
            <View style={styles.words}>
              <Text variant="caption" centered>
                {name}
              </Text>
              {counts && (
                <Text variant="caption" color="ink" centered>
                  {counts}
                </Text>
              )}
              {partWeek && (
                <Text variant="caption" centered>
                  {partWeek}
                </Text>
              )}
            </View>
          </Tappable>
        );
      })}
      {opened && (
        <ChartTable chart={chart} within={opened} onOpenDay={onOpenDay} onClose={() => setOpened(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', marginHorizontal: -space.buttons },
  bar: { flex: 1, alignItems: 'center', gap: 4, borderRadius: radius.bar },
  track: { width: 30, height: 72, borderRadius: radius.bar, overflow: 'hidden', justifyContent: 'flex-end' },
  words: { alignSelf: 'stretch', paddingHorizontal: 3 },
});
