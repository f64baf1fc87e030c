import { isEarly, type ScheduledDose } from '@/core/medications';
import type { Moment } from '@/core/time';
import { listInWords } from '@/core/wording';
import { useFeedback } from '@/ui/feedback';
import { useFormats } from '@/ui/formats';
import { timeInView } from './dose-wording';

/** Asks before doses more than two hours away are marked as taken. Gives true if it is fine to go on. */
export function useEarlyDoseCheck(): (doses: ScheduledDose[], moment: Moment) => Promise<boolean> {
  const feedback = useFeedback();
  const formats = useFormats();
  return async (doses, moment) => {
    const early = doses.find((dose) => isEarly(dose, moment.now));
    if (!early) return true;
    return feedback.confirm({
      title: `Not due until ${timeInView(early.local, moment.today, moment, formats)}`,
      message: `That is more than 2 hours away. Mark ${listInWords(doses.map(({ plan }) => plan.medication.name))} as taken now?`,
      confirmLabel: 'Mark as taken',
    });
  };
}
