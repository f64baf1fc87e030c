import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { addDays, earlierOf, type LocalDate } from '@/core/time';
import { Button } from './Button';
import { DateField } from './DateField';
import { Row } from './Row';
import { Stack } from './Stack';
import { useLargeText } from './text-size';

interface DayStepperProps {
  date: LocalDate;
  latest: LocalDate;
  onChange(date: LocalDate): void;
}

export function DayStepper({ date, latest, onChange }: DayStepperProps): ReactElement {
  const show = (day: LocalDate): void => onChange(earlierOf(day, latest));
  const field = <DateField label="Day" hideLabel value={date} max={latest} onChange={show} />;
  // At large text sizes a date needs the whole line.
  const isLarge = useLargeText();
  return (
    <Stack gap="keys">
      {isLarge && field}
      <Row wrap={false}>
        <Button
          label="Previous day"
          icon={ChevronLeft}
          iconOnly
          variant="card"
          onPress={() => show(addDays(date, -1))}
        />
        <Stack grow>{!isLarge && field}</Stack>
        <Button
          label="Next day"
          icon={ChevronRight}
          iconOnly
          variant="card"
          disabled={date >= latest}
          onPress={() => show(addDays(date, 1))}
        />
      </Row>
    </Stack>
  );
}
