import { countsText, percentText } from '@/core/adherence';
import {
  currentInterruption,
  currentVersion,
  dateOfPlanTime,
  doseAdherence,
  nameWithDose,
  planStatus,
  regimenInWords,
  singleDose,
  upcomingVersions,
  type DoseCounts,
  type MedicationPlan,
} from '@/core/medications';
import { daysBetween, type Formats, type LocalDate, type Moment } from '@/core/time';

/** "today", "Mon 27 Apr": a day as it reads in the middle of a sentence. */
export function dayInSentence(date: LocalDate, { today }: Moment, formats: Formats): string {
  const day = formats.relativeDay(date, today);
  return Math.abs(daysBetween(today, date)) <= 1 ? day.toLowerCase() : day;
}

/** "Naproxen 250 mg" */
export function titleOf(plan: MedicationPlan, moment: Moment): string {
  return nameWithDose(plan.medication.name, singleDose(currentVersion(plan, moment).regimen));
}

/** "Paused until Mon 4 May", "Ended Tue 10 Mar"; null while it is being taken. */
export function standingOf(plan: MedicationPlan, moment: Moment, formats: Formats): string | null {
  const { startDate, endDate } = plan.medication;
  const day = (at: string): string => dayInSentence(dateOfPlanTime(at), moment, formats);
  const status = planStatus(plan, moment);
  const interruption = currentInterruption(plan, moment);
  if (status === 'ended' && endDate) return `Ended ${day(endDate)}`;
  if (status === 'upcoming') return `Starts ${day(startDate)}`;
  if (!interruption) return null;
  if (interruption.kind === 'stop') return `Stopped ${day(interruption.startsAt)}`;
  return interruption.endsAt
    ? `Paused, resumes ${day(interruption.endsAt)}`
    : `Paused since ${day(interruption.startsAt)}`;
}

/** The next step or the last day, whichever comes first. */
export function whatComesNext(plan: MedicationPlan, moment: Moment, formats: Formats): string | null {
  const { endDate } = plan.medication;
  const [step] = upcomingVersions(plan, moment);
  const from = step && dateOfPlanTime(step.startsAt);
  if (from && (endDate === null || from <= endDate)) {
    return `From ${dayInSentence(from, moment, formats)}: ${regimenInWords(step.regimen, formats)}`;
  }
  return endDate && `Last day ${dayInSentence(endDate, moment, formats)}`;
}

/** "92% · 12 of 13 taken", or "—" */
export function adherenceInWords(counts: DoseCounts): string {
  const adherence = doseAdherence(counts);
  return adherence.scheduled === 0
    ? percentText(adherence)
    : `${percentText(adherence)} · ${countsText(adherence)} taken`;
}

/** "1 skipped, 2 missed" */
export function notTakenInWords({ skipped, missed }: DoseCounts): string {
  return [skipped > 0 && `${skipped} skipped`, missed > 0 && `${missed} missed`].filter(Boolean).join(', ');
}
