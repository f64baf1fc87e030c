import type { Program } from '@/core/exercises';
import { pastDaysChanged, type ProgramFields } from '@/core/exercises/program-form';
import { countOf, listInWords } from '@/core/wording';
import { useToday } from '@/state/moment';
import { useFeedback } from '@/ui/feedback';

/** A program's own dates are the one edit that reaches into the past, so it asks first. */
export function useDatesCheck(): (saved: Program, fields: ProgramFields) => Promise<boolean> {
  const feedback = useFeedback();
  const today = useToday();
  return async (saved, fields) => {
    const { added, removed } = pastDaysChanged(saved, fields, today);
    const effects = [
      ...(added > 0 ? [`${countOf(added, 'earlier day')} will now be counted`] : []),
      ...(removed > 0 ? [`${countOf(removed, 'earlier day')} will no longer be counted`] : []),
    ];
    if (effects.length === 0) return true;
    return feedback.confirm({
      title: 'Change past figures?',
      message: `With these dates, ${listInWords(effects)}. No entry is deleted.`,
      confirmLabel: 'Change the dates',
      cancelLabel: 'Keep editing',
    });
  };
}
