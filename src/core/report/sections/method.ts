import { FEWEST_ENTRIES_TO_COMPARE } from '../../figures';
import { doseAdherence } from '../../medications';
import type { Draft } from '../content';
import { gap, paragraph, stack, titled, type Section } from '../layout/blocks';

/** Explains only the figures that the report holds. */
export function methodSection({ figures, formats, includes, width }: Draft): Section {
  const { scores, heat, exercises, doses, health, today } = figures;
  const entries: [applies: boolean, subject: string, rule: string][] = [
    [
      includes('symptoms') && Object.values(scores).some(({ mean }) => mean !== null),
      'Scores',
      `are whole numbers from 0 to 10. 10 is the worst pain or stiffness, the best sleep or mood, and the most energy. Pain is overall pain that day. A mean uses only the days answered. The first and last 7 days are compared when each has ${FEWEST_ENTRIES_TO_COMPARE} or more entries.`,
    ],
    [
      includes('bodyMap') && heat.length > 0,
      'Body map',
      'sides are the person’s own. A region’s mean is that of each marked day’s highest rating, and darker is higher. An unmarked region may still have hurt.',
    ],
    [
      includes('adherence') && exercises.exercises.length > 0,
      'Exercises',
      'count each round of each exercise once it is logged or its day has ended: done plus half of partial, out of scheduled. Paused days and extra sessions are not counted. Pain during is the mean of the ratings given.',
    ],
    [
      includes('medications') && doseAdherence(doses.total).scheduled + doses.total.asNeeded > 0,
      'Doses',
      'are taken out of taken, skipped and missed. Missed means no answer within 12 hours, so the dose may still have been taken. As-needed and extra doses are listed and not counted.',
    ],
    [
      includes('activity') && health.length > 0,
      'Activity',
      'means leave out days without data and the unfinished day.',
    ],
    [
      true,
      `Made on ${formats.fullDate(today)}`,
      'with Injury Recovery Tracker, from what the person entered. It repeats and counts those entries and draws no conclusion.',
    ],
  ];
  const rows = entries.flatMap(([applies, subject, rule]) =>
    applies ? stack(gap(2), paragraph([{ bold: subject }, ` ${rule}`], width)) : [],
  );
  return titled('How the figures are counted', null, rows, width);
}
