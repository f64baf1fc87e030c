import * as v from 'valibot';
import { LocalDateSchema, type LocalDate } from '../time';

/** For forms only: an entry synced from further east may be dated tomorrow. */
export function entryDateSchema(today: LocalDate): v.GenericSchema<LocalDate> {
  return v.pipe(
    LocalDateSchema,
    v.maxValue(today, 'That day has not come yet. Choose today or an earlier day.'),
  );
}
