import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { wallClockAt, type Formats, type Moment } from '@/core/time';
import { capitalised, countOf } from '@/core/wording';
import { alertCenter } from '@/platform/notifications';
import { useMoment } from '@/state/moment';
import { useAttempt } from '@/state/save';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useFeedback } from '@/ui/feedback';
import { useFormats } from '@/ui/formats';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { BROWSER_LIMIT } from './Permission';
import type { ReminderStatus } from './reconciler';
import { nextReminder, useReconciler, useReminderStatus, whenInWords } from './status';

/** Long enough to lock the phone and see how a reminder looks there. */
const TEST_DELAY_SECONDS = 5;

function reachInWords(
  { alerts, runsOutAt }: ReminderStatus,
  { zone }: Moment,
  formats: Formats,
): { title: string; detail: string } {
  const dayOf = (at: number): string => formats.weekdayAndDay(wallClockAt(at, zone).date);
  if (runsOutAt !== null) {
    return {
      title: `Queued until ${dayOf(runsOutAt)}`,
      detail: 'Opening the app queues more. You will be told before they run out.',
    };
  }
  const daily = alerts.filter(({ repeats }) => repeats).length;
  if (daily > 0) {
    return {
      title: 'Queued with no end date',
      detail: `${countOf(daily, 'dose reminder')} set to repeat every day.`,
    };
  }
  const last = Math.max(...alerts.flatMap((alert) => (alert.repeats ? [] : alert.at)));
  return { title: `Queued until ${dayOf(last)}`, detail: 'Opening the app queues any that follow.' };
}

/** What the device has really been given, so that a person can see that reminders are working. */
export function QueueCard(): ReactElement | null {
  const status = useReminderStatus();
  const reconciler = useReconciler();
  const moment = useMoment();
  const formats = useFormats();
  const attempt = useAttempt();
  const feedback = useFeedback();
  if (!reconciler || status?.access?.permission !== 'granted') return null;

  const sendTest = async (): Promise<void> => {
    const sent = await attempt('The test could not be sent.', () =>
      reconciler.sendMessage(
        'Test reminder',
        'Reminders can reach you on this device.',
        TEST_DELAY_SECONDS * 1000,
      ),
    );
    if (sent) feedback.toast({ message: `A test reminder will arrive in ${TEST_DELAY_SECONDS} seconds` });
  };
  const next = nextReminder(status.alerts, moment.now);
  const nextRow = next
    ? { title: capitalised(whenInWords(next.at, moment, formats)), detail: next.alert.title }
    : {
        title: 'None planned',
        detail: 'Add a medicine, a program or an appointment, or turn on the check-in below.',
      };

  return (
    <Card title="Next reminder">
      {status.problem === null && <ListRow icon={Bell} {...nextRow} />}
      {alertCenter.ringsWhileClosed ? (
        (next || status.runsOutAt) && (
          <ListRow icon={CalendarClock} {...reachInWords(status, moment, formats)} />
        )
      ) : (
        <Text variant="secondary">{BROWSER_LIMIT}</Text>
      )}
      <Button label="Send a test reminder" onPress={sendTest} />
    </Card>
  );
}
