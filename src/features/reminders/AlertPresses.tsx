import { useEffect } from 'react';
import type { Alert } from '@/core/reminders';
import { navigationRef } from '@/state/routes';
import { useServices } from '@/state/services';
import { useFeedback } from '@/ui/feedback';
import { hasUnshownOutcome, onPressOutcome, takePressOutcome } from './service';

function openScreenFor(alert: Alert): void {
  const subject = alert.repeats ? null : alert.subject;
  if (subject && alert.kind === 'exercise') navigationRef.navigate('SessionLog', { date: subject });
  else if (subject && alert.kind === 'checkIn') navigationRef.navigate('CheckIn', { date: subject });
  else if (subject && alert.kind === 'supply') navigationRef.navigate('Medication', { id: subject });
  else if (subject && alert.kind === 'appointment') navigationRef.navigate('Record', { id: subject });
  // Going back to the tabs, so that a half-filled form on top of them still asks before it is left.
  else navigationRef.navigate('Tabs', { screen: 'Today' }, { pop: true });
}

/** Shows what a pressed reminder is about, and what the press did. The press is saved with or without it. */
export function AlertPresses(): null {
  const { isDemo, showDemo } = useServices();
  const feedback = useFeedback();

  useEffect(() => {
    const showOutcome = (): void => {
      if (!hasUnshownOutcome() || !navigationRef.isReady()) return;
      // The reminder is about the person's own data, and waits until that is showing.
      if (isDemo) return showDemo(false);
      const { alert, toast, problem } = takePressOutcome() ?? {};
      if (alert) openScreenFor(alert);
      if (toast) feedback.toast(toast);
      if (problem) feedback.problem(problem);
    };
    showOutcome();
    const stops = [onPressOutcome(showOutcome), navigationRef.addListener('ready', showOutcome)];
    return () => stops.forEach((stop) => stop());
  }, [isDemo, showDemo, feedback]);

  return null;
}
