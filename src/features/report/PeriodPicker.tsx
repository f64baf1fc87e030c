import type { ReactElement } from 'react';
import type { ReportPeriod } from '@/core/report';
import type { DateRange } from '@/core/time';
import { changeReportChoices, type ReportSetup } from '@/data/reports';
import { useToday } from '@/state/moment';
import { useSave } from '@/state/save';
import { Card } from '@/ui/Card';
import { Chips } from '@/ui/Chips';
import { DateField } from '@/ui/DateField';
import { FieldError } from '@/ui/Field';

interface PeriodPickerProps {
  setup: ReportSetup;
  /** Null while a named period is chosen. Dates are not remembered, or next month's report would start out stale. */
  dates: DateRange | null;
  onDatesChange(dates: DateRange | null): void;
  problem: string | null;
}

const periodLabel = (period: ReportPeriod): string =>
  period === 'sinceAppointment' ? 'Since last appointment' : `${period} days`;

export function PeriodPicker({ setup, dates, onDatesChange, problem }: PeriodPickerProps): ReactElement {
  const today = useToday();
  const save = useSave();

  const choose = async (period: ReportPeriod | 'dates'): Promise<void> => {
    if (period === 'dates') return onDatesChange(dates ?? setup.range);
    if (await save((tx) => changeReportChoices(tx, () => ({ period })))) onDatesChange(null);
  };

  return (
    <Card>
      <Chips<ReportPeriod | 'dates'>
        label="Period"
        hideLabel
        options={[
          ...setup.periods.map((value) => ({ value, label: periodLabel(value) })),
          { value: 'dates', label: 'Other dates' },
        ]}
        value={dates ? 'dates' : setup.period}
        onChange={choose}
      />
      {dates && (
        <>
          <DateField
            label="First day"
            value={dates.from}
            max={today}
            onChange={(from) => onDatesChange({ ...dates, from })}
          />
          <DateField
            label="Last day"
            value={dates.to}
            max={today}
            onChange={(to) => onDatesChange({ ...dates, to })}
          />
        </>
      )}
      {problem && <FieldError message={problem} />}
    </Card>
  );
}
