import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { addDays, earlierOf, type LocalDate } from '@/core/time';
import { Button } from './Button';
import { DateField } from './DateField';
import { Row } from './Row';
import { Stack } from './Stack';

interface DayStepperProps {
  date: LocalDate;
  latest: LocalDate;
  onChange(date: LocalDate): void;
}

export function DayStepper({ date, latest, onChange }: DayStepperProps): ReactElement {
  const show = (day: LocalDate): void => onChange(earlierOf(day, latest));
  return (
    <Row wrap={false}>
      <Button
        label="Previous day"
        icon={ChevronLeft}
        iconOnly
        variant="card"
        onPress={() => show(addDays(date, -1))}
      />
      <Stack grow>
        <DateField label="Day" hideLabel value={date} max={latest} onChange={show} />
      </Stack>
      <Button
        label="Next day"
        icon={ChevronRight}
        iconOnly
        variant="card"
        disabled={date >= latest}
        onPress={() => show(addDays(date, 1))}
      />
    </Row>
  );
}
