import { periodUnitFor } from '@/core/charts';
import type { DateRange } from '@/core/time';

/** How to read a score's chart. `gap` is what a day without a dot means. */
export function dotsInWords(range: DateRange, gap: string): string {
  const unit = periodUnitFor(range);
  return unit === 'day' ? gap : `Each ${unit}’s mean, lowest and highest.`;
}
