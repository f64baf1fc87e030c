import { placeName, type MarkedPlace } from '@/core/body';
import { joinDetails } from '@/core/wording';

/** "Left knee, front · ache 3", one mark on each line. */
export function marksInWords(marks: readonly MarkedPlace[]): string {
  return marks
    .map(({ region, view, kind, intensity }) =>
      joinDetails(placeName(region, view), [kind, intensity].filter((part) => part !== null).join(' ')),
    )
    .join('\n');
}
