import type { ReactElement } from 'react';
import { DOSE_SKIP_REASON_WORDS, isScheduled, nameWithDose, type PastDose } from '@/core/medications';
import type { LocalDate, Moment } from '@/core/time';
import { joinDetails } from '@/core/wording';
import { useNavigator } from '@/state/routes';
import { useFormats } from '@/ui/formats';
import { ListRow } from '@/ui/ListRow';
import { StatusMark } from '@/ui/StatusMark';
import { addressOf, outcomeOf, timeInView } from './dose-wording';

interface PastDoseRowProps {
  dose: PastDose;
  moment: Moment;
  /** The day that a heading above already names. */
  dateInView?: LocalDate | null;
  note?: string;
}

export function PastDoseRow({ dose, moment, dateInView = null, note }: PastDoseRowProps): ReactElement {
  const formats = useFormats();
  const navigation = useNavigator();
  const { status, text } = outcomeOf(dose, formats);
  const { amount } = isScheduled(dose) ? dose : dose.entry;
  const when = isScheduled(dose)
    ? timeInView(dose, dateInView, moment, formats)
    : joinDetails(
        dose.date !== dateInView && formats.relativeDay(dose.date, moment.today),
        dose.entry.kind === 'extra' ? 'Extra dose' : 'As needed',
      );
  const reason = dose.entry?.reason;
  return (
    <ListRow
      leading={<StatusMark status={status} />}
      title={nameWithDose(dose.plan.medication.name, amount)}
      detail={joinDetails(when, reason && DOSE_SKIP_REASON_WORDS[reason], note)}
      value={text}
      onPress={() => navigation.navigate('Dose', addressOf(dose))}
    />
  );
}
