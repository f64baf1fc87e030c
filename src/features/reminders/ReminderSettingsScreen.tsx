import type { ReactElement } from 'react';
import { FOLLOW_UP_MINUTES, SNOOZE_MINUTES, type ReminderPreferences } from '@/core/reminders';
import { leadInWords, REMINDER_LEADS } from '@/core/records';
import { reminderPreferences } from '@/data/reminders';
import { alertCenter } from '@/platform/notifications';
import { useRead } from '@/state/read';
import type { ScreenProps } from '@/state/routes';
import { useSave } from '@/state/save';
import { useServices } from '@/state/services';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { Chips } from '@/ui/Chips';
import { Screen } from '@/ui/Screen';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';
import { TimeField } from '@/ui/TimeField';
import { RemindersOffBanner } from './Permission';
import { QueueCard } from './QueueCard';

const USUAL_CHECK_IN_TIME = '20:00';
/** Chips need a value for every choice, and null would read as no choice. */
const NEVER = 0;
const FOLLOW_UPS = [
  { value: NEVER, label: 'Never' },
  ...FOLLOW_UP_MINUTES.map((value) => ({
    value,
    label: `${value} min`,
    spokenLabel: `After ${value} minutes`,
  })),
];
const LEADS = [
  { value: NEVER, label: 'None' },
  ...REMINDER_LEADS.map((value) => ({ value, label: leadInWords(value) })),
];

function Preferences({ chosen }: { chosen: ReminderPreferences }): ReactElement {
  const save = useSave();
  const change = (fields: Partial<ReminderPreferences>): void =>
    void save(async (tx) =>
      reminderPreferences.write(tx, { ...(await reminderPreferences.read(tx)), ...fields }),
    );

  return (
    <>
      <Card title="Doses">
        <Text variant="secondary">
          Each medicine and each exercise program has its own reminder switch.
          {alertCenter.ringsWhileClosed && ` Snooze waits ${SNOOZE_MINUTES} minutes.`}
        </Text>
        <Chips
          label="If a dose isn’t logged, remind me once more after"
          options={FOLLOW_UPS}
          value={chosen.followUpMinutes ?? NEVER}
          onChange={(minutes) => change({ followUpMinutes: minutes === NEVER ? null : minutes })}
        />
        <SwitchRow
          label="Supply running low"
          detail="Where you keep a count"
          value={chosen.supplyOn}
          onChange={(supplyOn) => change({ supplyOn })}
        />
      </Card>
      <Card title="Check-in">
        <SwitchRow
          label="Daily check-in reminder"
          detail="Unless you have checked in"
          value={chosen.checkInTime !== null}
          onChange={(on) => change({ checkInTime: on ? USUAL_CHECK_IN_TIME : null })}
        />
        {chosen.checkInTime !== null && (
          <TimeField
            label="Check-in time"
            value={chosen.checkInTime}
            onChange={(checkInTime) => change({ checkInTime })}
          />
        )}
      </Card>
      <Card title="Appointments">
        <Chips
          label="Usual reminder for a new appointment"
          options={LEADS}
          value={chosen.appointmentLeadMin ?? NEVER}
          onChange={(minutes) => change({ appointmentLeadMin: minutes === NEVER ? null : minutes })}
        />
      </Card>
      <Card title="Privacy">
        <SwitchRow
          label="Hide names in reminders"
          detail="Leaves out medicines, exercises and appointment details"
          value={chosen.hideNames}
          onChange={(hideNames) => change({ hideNames })}
        />
      </Card>
    </>
  );
}

export function ReminderSettingsScreen({ navigation }: ScreenProps<'ReminderSettings'>): ReactElement {
  const { isDemo } = useServices();
  const chosen = useRead(reminderPreferences.read);
  return (
    <Screen title="Reminders" subtitle="On this device" onBack={navigation.goBack}>
      {isDemo && <Banner message="The demo sends no reminders, and nothing here changes your own." />}
      <RemindersOffBanner />
      <QueueCard />
      {chosen && <Preferences chosen={chosen} />}
    </Screen>
  );
}
