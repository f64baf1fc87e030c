import type { SyncActivity } from './activity';
import { createSchedule } from './schedule';

const FINISHED: SyncActivity = { phase: 'finished', unread: [] };
const OFFLINE: SyncActivity = { phase: 'failed', message: 'Offline', needsSignIn: false };

/** A schedule whose syncs all end the same way, and the second at which each began. */
function scheduleEnding(ending: SyncActivity) {
  jest.useFakeTimers({ now: 0 });
  const seconds: number[] = [];
  const schedule = createSchedule(() => {
    seconds.push(Date.now() / 1000);
    schedule.after(ending);
  });
  schedule.now();
  return { schedule, seconds };
}
const wait = (seconds: number) => jest.advanceTimersByTime(seconds * 1000);
afterEach(() => jest.useRealTimers());

test('edits in quick succession share one sync, and an open app looks again every five minutes', () => {
  const { schedule, seconds } = scheduleEnding(FINISHED);
  for (let edit = 0; edit < 3; edit++) {
    schedule.afterEdit();
    wait(1);
  }
  wait(300);
  expect(seconds).toEqual([0, 3, 303]);
});

test('an edit made during a sync is not put off when that sync ends', () => {
  const { schedule, seconds } = scheduleEnding(FINISHED);
  schedule.afterEdit();
  schedule.after(FINISHED);
  wait(3);
  expect(seconds).toEqual([0, 3]);
});

test('leaving the app sends a waiting edit at once, and otherwise nothing', () => {
  const { schedule, seconds } = scheduleEnding(FINISHED);
  schedule.flush();
  schedule.afterEdit();
  wait(1);
  schedule.flush();
  expect(seconds).toEqual([0, 1]);
});

test('failures back off to a quarter of an hour, whatever is edited, until the app is opened again', () => {
  const { schedule, seconds } = scheduleEnding(OFFLINE);
  schedule.afterEdit();
  wait(3100);
  schedule.now();
  wait(5);
  expect(seconds).toEqual([0, 5, 15, 35, 75, 155, 315, 635, 1275, 2175, 3075, 3100, 3105]);
});

test('a refused password is not tried again on a timer', () => {
  const { schedule, seconds } = scheduleEnding({ ...OFFLINE, needsSignIn: true });
  schedule.afterEdit();
  wait(86_400);
  expect(seconds).toEqual([0]);
});

test('a file that is on its way is looked for again soon', () => {
  const { seconds } = scheduleEnding({ phase: 'finished', unread: ['waiting'] });
  wait(20);
  expect(seconds).toEqual([0, 5, 15]);
});
