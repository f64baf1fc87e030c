import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { isAboutDoses } from '@/core/reminders';
import { alertCenter } from '@/platform/notifications';
import { useMoment } from '@/state/moment';
import { useNavigator } from '@/state/routes';
import { useServices } from '@/state/services';
import { useFormats } from '@/ui/formats';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { nextReminder, useReminderStatus, whenInWords } from './status';

/** When the next dose alert that is really queued will ring. */
export function NextReminderLine(): ReactElement | null {
  const moment = useMoment();
  const formats = useFormats();
  const next = nextReminder(useReminderStatus()?.alerts.filter(isAboutDoses) ?? [], moment.now);
  if (!next) return null;
  const condition = alertCenter.ringsWhileClosed ? '' : ', if this app is open';
  return (
    <Text variant="secondary">{`Next reminder ${whenInWords(next.at, moment, formats)}${condition}`}</Text>
  );
}

function useSummary(): string | null {
  const moment = useMoment();
  const formats = useFormats();
  const status = useReminderStatus();
  if (useServices().isDemo) return 'Off in the demo';
  if (!status) return null;
  if (status.problem !== null || status.access?.permission !== 'granted') return 'Off';
  const next = nextReminder(status.alerts, moment.now);
  return next ? `Next: ${whenInWords(next.at, moment, formats)}` : 'None planned';
}

export function RemindersSettingsRow(): ReactElement {
  const navigator = useNavigator();
  return (
    <ListRow
      icon={Bell}
      title="Reminders"
      detail={useSummary()}
      onPress={() => navigator.navigate('ReminderSettings')}
    />
  );
}
