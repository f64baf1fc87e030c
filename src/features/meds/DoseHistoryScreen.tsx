import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { doseAdherence, type PastDose } from '@/core/medications';
import { lengthInDays, type LocalDate } from '@/core/time';
import { countOf, joinDetails, joinLines } from '@/core/wording';
import { readDoseHistory, type DoseHistory } from '@/data/medications';
import { useSteadyRead } from '@/state/read';
import type { ScreenProps } from '@/state/routes';
import { Card } from '@/ui/Card';
import { DayStepper } from '@/ui/DayStepper';
import { useFormats } from '@/ui/formats';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { radius, space, useTheme } from '@/ui/theme';
import { PastDoseRow } from './PastDoseRow';
import { adherenceInWords, notTakenInWords } from './plan-wording';

/** It shows 30 days at a time, so that the tenth year costs no more than the first. */
export function DoseHistoryScreen({ navigation, route }: ScreenProps<'DoseHistory'>): ReactElement {
  const id = route.params?.id ?? null;
  const [lastDay, setLastDay] = useState<LocalDate | null>(null);
  const history = useSteadyRead(readDoseHistory, id, lastDay);
  return (
    <Screen
      title="Dose history"
      subtitle={id ? history?.plans[0]?.medication.name : undefined}
      onBack={navigation.goBack}
      scroll={false}
      toolbar={history && <Pager history={history} onChange={setLastDay} />}
    >
      {history && <DoseList key={history.tally.range.to} history={history} />}
    </Screen>
  );
}

function Pager({
  history,
  onChange,
}: {
  history: DoseHistory;
  onChange(lastDay: LocalDate): void;
}): ReactElement {
  const { range } = history.tally;
  return (
    <DayStepper
      date={range.to}
      latest={history.moment.today}
      days={lengthInDays(range)}
      hasEarlier={history.plans.some(({ medication }) => medication.startDate < range.from)}
      onChange={onChange}
    />
  );
}

function Summary({ tally: { range, total } }: DoseHistory): ReactElement {
  const formats = useFormats();
  const unscheduled = joinDetails(
    total.asNeeded > 0 && `${countOf(total.asNeeded, 'dose')} as needed`,
    total.extra > 0 && `${total.extra} extra`,
  );
  const scheduled =
    doseAdherence(total).scheduled > 0 && joinDetails(adherenceInWords(total), notTakenInWords(total));
  return (
    <Card title={formats.range(range)} aside={range.to.slice(0, 4)}>
      <Text variant="secondary">
        {joinLines(scheduled, unscheduled) || 'No doses counted in these days.'}
      </Text>
    </Card>
  );
}

function DoseList({ history }: { history: DoseHistory }): ReactElement {
  const formats = useFormats();
  const { colors } = useTheme();
  const { doses, moment, notes } = history;
  const startsDay = (dose: PastDose, index: number): boolean => doses[index - 1]?.date !== dose.date;
  return (
    <FlashList
      data={doses}
      keyExtractor={({ id }) => id}
      getItemType={(dose, index) => (startsDay(dose, index) ? 'first' : 'other')}
      ListHeaderComponent={<Summary {...history} />}
      contentContainerStyle={styles.list}
      renderItem={({ item: dose, index }) => (
        <>
          {startsDay(dose, index) && (
            <Text variant="row" heading={2} style={styles.day}>
              {formats.relativeDay(dose.date, moment.today)}
            </Text>
          )}
          <View
            style={[
              styles.row,
              { backgroundColor: colors.card },
              startsDay(dose, index) && styles.first,
              doses[index + 1]?.date !== dose.date && styles.last,
            ]}
          >
            <PastDoseRow dose={dose} moment={moment} dateInView={dose.date} note={notes.get(dose.id)} />
          </View>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: 4 * space.section },
  day: { padding: space.page, paddingBottom: space.keys },
  row: { paddingHorizontal: space.page, paddingVertical: space.tight },
  first: { paddingTop: space.buttons, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    paddingBottom: space.buttons,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
