import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { alertCenter, type AlertAccess } from '@/platform/notifications';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import type { ReminderStatus } from './reconciler';
import { useFix, useReminderStatus } from './status';

export const BROWSER_LIMIT =
  'A browser can only remind you while this app is open in it. The phone app also reminds you when it is closed.';

interface Obstacle {
  title: string;
  message: string;
  fix?: { label: string; run(): Promise<void> };
}

const OFF = 'Reminders are off';
const STILL_ON_TODAY = 'Doses still appear on Today.';

function accessObstacle({ permission, dosesMuted, exactTiming }: AlertAccess): Obstacle | null {
  const { openSettings, requestPermission, requestExactTiming } = alertCenter;
  const settings = openSettings ? { label: 'Open settings', run: openSettings } : undefined;
  if (permission === 'unsupported') {
    return { title: OFF, message: `This browser cannot show notifications. ${STILL_ON_TODAY}` };
  }
  if (permission === 'askable') {
    const fix = { label: 'Allow notifications', run: requestPermission };
    return { title: OFF, message: `Notifications have not been allowed. ${STILL_ON_TODAY}`, fix };
  }
  if (permission === 'refused') {
    const where = settings ? 'your phone’s settings' : 'this site’s settings, beside the address bar';
    return {
      title: OFF,
      message: `Notifications are blocked. Allow them in ${where}. ${STILL_ON_TODAY}`,
      fix: settings,
    };
  }
  if (dosesMuted) {
    const message = 'Your phone is set to keep dose reminders silent or hidden.';
    return { title: 'Dose reminders are muted', message, fix: settings };
  }
  if (exactTiming) return null;
  return {
    title: 'Reminders may be late',
    message: 'Android can delay them by an hour or more unless you allow “Alarms & reminders”.',
    fix: { label: 'Allow on-time reminders', run: requestExactTiming },
  };
}

/** The most serious thing that keeps reminders from ringing as planned. */
function obstacleOf({ access, problem }: ReminderStatus): Obstacle | null {
  if (problem === null) return access && accessObstacle(access);
  const fix = { label: 'Try again', run: () => Promise.resolve() };
  return { title: 'Reminders could not be set', message: `${problem} ${STILL_ON_TODAY}`, fix };
}

export function RemindersOffBanner(): ReactElement | null {
  const status = useReminderStatus();
  const runFix = useFix();
  const obstacle = status && obstacleOf(status);
  if (!obstacle) return null;
  const { title, message, fix } = obstacle;
  const action = fix && { label: fix.label, onPress: () => runFix(fix.run) };
  return <Banner icon={BellOff} title={title} message={message} action={action} />;
}

export function ReminderPermissionCard(): ReactElement | null {
  const status = useReminderStatus();
  const runFix = useFix();
  if (!status) return null;
  const obstacle = obstacleOf(status);
  const fix = obstacle?.fix;
  const isUnasked = status.access?.permission === 'askable';
  return (
    <Card title="Reminders">
      {!obstacle && <Text>Reminders are on</Text>}
      <Text variant="secondary">
        {obstacle && !isUnasked ? obstacle.message : 'For doses, exercise rounds and appointments.'}
        {!alertCenter.ringsWhileClosed && (isUnasked || !obstacle) && ` ${BROWSER_LIMIT}`}
      </Text>
      {fix && <Button label={fix.label} onPress={() => runFix(fix.run)} />}
    </Card>
  );
}
