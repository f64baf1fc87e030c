import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countsText, percentOf, percentText, type Adherence } from '@/core/adherence';
import { lengthInDays, type DateRange } from '@/core/time';
import { countOf } from '@/core/wording';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { useFormats } from '@/ui/formats';
import { ListRow } from '@/ui/ListRow';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { radius, space, useTheme } from '@/ui/theme';

const WEEKS_AT_FIRST = 5;
const MORE_WEEKS = 15;

interface AdherenceCardProps {
  title: string;
  aside: string;
  total: Adherence;
  weeks: { range: DateRange; adherence: Adherence }[];
  parts: { id: string; name: string; adherence: Adherence }[];
}

function WeekBar({ range, adherence }: AdherenceCardProps['weeks'][number]): ReactElement {
  const { colors } = useTheme();
  const formats = useFormats();
  const days = lengthInDays(range);
  return (
    <View
      accessible
      role="img"
      aria-label={`${formats.range(range)}: ${percentText(adherence)}, ${countsText(adherence)}`}
      style={styles.week}
    >
      <Text variant="secondary" color="ink" strong>
        {percentText(adherence)}
      </Text>
      <View style={[styles.track, { backgroundColor: colors.line }]}>
        <View style={{ height: `${percentOf(adherence) ?? 0}%`, backgroundColor: colors.accent }} />
      </View>
      <Text variant="caption" centered>
        {[countsText(adherence), formats.day(range.from), days < 7 ? countOf(days, 'day') : ' '].join('\n')}
      </Text>
    </View>
  );
}

export function AdherenceCard({ title, aside, total, weeks, parts }: AdherenceCardProps): ReactElement {
  const [shown, setShown] = useState(WEEKS_AT_FIRST);
  // A week with nothing scheduled has no bar, rather than one of 0%.
  const counted = weeks.filter(({ adherence }) => adherence.scheduled > 0);
  const rows = [
    { id: 'all', name: 'All', adherence: total },
    ...parts.filter(({ adherence }) => adherence.scheduled > 0),
  ];
  return (
    <Card title={title} aside={aside}>
      {counted.length === 0 ? (
        <Text variant="secondary">Nothing has been due in these days.</Text>
      ) : (
        <>
          <Row gap="tight" style={styles.weeks}>
            {counted.slice(-shown).map((week) => (
              <WeekBar key={week.range.from} {...week} />
            ))}
          </Row>
          {counted.length > shown && (
            <Button
              label="Show earlier weeks"
              variant="neutral"
              onPress={() => setShown(shown + MORE_WEEKS)}
            />
          )}
          <Divider />
          {rows.map(({ id, name, adherence }) => (
            <ListRow key={id} title={name} value={`${percentText(adherence)} · ${countsText(adherence)}`} />
          ))}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  weeks: { justifyContent: 'space-around', alignItems: 'flex-start' },
  week: { minWidth: 56, alignItems: 'center', gap: space.keys },
  track: { width: 32, height: 72, borderRadius: radius.bar, overflow: 'hidden', justifyContent: 'flex-end' },
});
