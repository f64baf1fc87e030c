import { DAY_MS, MINUTE_MS, type Instant } from '../time';
import { oneOff, type OneOffAlert } from './alert';
import { ROUTINE_DAYS_AHEAD } from './facts';

/** Doses for this long are queued before any routine alert. */
const DOSES_FIRST_MS = 7 * DAY_MS;
/** The notice rings just before the first alert that isn't queued, and once more in case that was missed. */
const NOTICE_OFFSETS = [-MINUTE_MS, DAY_MS - MINUTE_MS];
const NOTICE_TEXT = {
  title: 'Open the app to keep your reminders',
  body: 'The queued reminders have run out. Opening the app shows what is due and queues more.',
};
const LAST_ROUTINE_LINE = 'Open the app to keep these reminders coming.';

export interface Candidates {
  /** Doses, snoozes, supplies and appointments. */
  essential: OneOffAlert[];
  /** Follow-ups, exercise rounds and check-ins. */
  routine: OneOffAlert[];
  /** When the first dose falls that is not among the candidates. */
  horizon: Instant | null;
}

const inTimeOrder = (alerts: OneOffAlert[]): OneOffAlert[] => [...alerts].sort((a, b) => a.at - b.at);

function fitRoutine(routine: OneOffAlert[], room: number, now: Instant): OneOffAlert[] {
  const fitted = inTimeOrder(routine)
    .filter(({ at }) => at <= now + ROUTINE_DAYS_AHEAD * DAY_MS)
    .slice(0, room);
  const last = fitted.at(-1);
  if (!last || fitted.length === routine.length) return fitted;
  return [...fitted.slice(0, -1), { ...last, body: `${last.body}\n${LAST_ROUTINE_LINE}` }];
}

/**
 * Chooses at most `places` alerts, soonest first. Essential ones fill the queue in time order, so they share one
 * horizon. Routine ones get what the first week of those leaves, and at most a third while later ones are waiting.
 */
export function fitIntoQueue(
  { essential, routine, horizon }: Candidates,
  places: number,
  now: Instant,
): { alerts: OneOffAlert[]; runsOutAt: Instant | null } {
  const room = places - NOTICE_OFFSETS.length;
  const firstWeek = essential.filter(({ at }) => at < now + DOSES_FIRST_MS).length;
  const routineRoom = Math.max(0, room - essential.length, Math.min(room - firstWeek, Math.floor(room / 3)));
  const fittedRoutine = fitRoutine(routine, routineRoom, now);

  const waiting = inTimeOrder(essential);
  const fitted = [...waiting.splice(0, room - fittedRoutine.length), ...fittedRoutine];
  const runsOutAt = Math.min(waiting[0]?.at ?? Infinity, horizon ?? Infinity);
  if (runsOutAt === Infinity) return { alerts: inTimeOrder(fitted), runsOutAt: null };

  const notices = NOTICE_OFFSETS.map((offset, index) =>
    oneOff('notice', String(index), runsOutAt + offset, NOTICE_TEXT),
  );
  return { alerts: inTimeOrder([...fitted, ...notices]), runsOutAt };
}
