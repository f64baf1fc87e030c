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
  /** For pages of several days, of which `date` is the last. */
  days?: number;
  hasEarlier?: boolean;
}

export function DayStepper({
  date,
  latest,
  onChange,
  days = 1,
  hasEarlier = true,
}: DayStepperProps): ReactElement {
  const show = (day: LocalDate): void => onChange(earlierOf(day, latest));
  const step = days === 1 ? 'day' : `${days} days`;
  const field = (
    <DateField
      label={days === 1 ? 'Day' : 'Last day shown'}
      hideLabel
      value={date}
      max={latest}
      onChange={show}
    />
  );
  // At large text sizes a date needs the whole line.
  const isLarge = useLargeText();
  return (
    <Stack gap="keys">
      {isLarge && field}
      <Row wrap={false}>
        <Button
          label={`Previous ${step}`}
          disabled={!hasEarlier}
          icon={ChevronLeft}
          iconOnly
          variant="card"
          onPress={() => show(addDays(date, -days))}
        />
        <Stack grow>{!isLarge && field}</Stack>
        <Button
          label={`Next ${step}`}
          icon={ChevronRight}
          iconOnly
          variant="card"
          disabled={date >= latest}
          onPress={() => show(addDays(date, days))}
        />
      </Row>
    </Stack>
  );
}
