import { prescriptionText, scheduleText } from '@/core/exercises';
import { proposalsOf, readHandout, type Proposal } from '@/core/handout';
import { british } from './time';

const MONDAY = '2026-03-02';

export const proposed = (text: string) =>
  proposalsOf(readHandout(text), { start: MONDAY, weekOne: MONDAY, plans: [] }, {});

/** "Bridges | 3 × 10 | Daily", with "?" for a schedule that is still to be asked. */
export function summaryOf({ draft: { name, versions }, asked }: Proposal) {
  const prescription = versions[0]?.prescription;
  if (!prescription) return `${name} | ends`;
  const isOpen = asked.some(({ question, answer }) => question.topic !== 'pair' && !answer);
  return [
    name,
    prescriptionText(prescription),
    isOpen ? '?' : scheduleText(prescription.schedule, british),
  ].join(' | ');
}

export const summaries = (text: string) => proposed(text).map(summaryOf);
export const notes = (text: string) =>
  proposed(text).map(({ draft }) => draft.versions[0]?.prescription.note);
