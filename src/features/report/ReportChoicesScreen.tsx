import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { PART_NAMES, REPORT_PARTS, type ReportPart } from '@/core/report';
import { capitalised } from '@/core/wording';
import { readProfile } from '@/data/profile';
import { changeReportChoices, readReportSetup } from '@/data/reports';
import { useRead } from '@/state/read';
import type { ScreenProps } from '@/state/routes';
import { useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Chips } from '@/ui/Chips';
import { useFormats } from '@/ui/formats';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { SwitchRow } from '@/ui/SwitchRow';
import { IdentitySheet } from './IdentitySheet';

const PART_DETAILS: Partial<Record<ReportPart, string>> = {
  questions: 'What you want to ask',
  symptoms: 'Pain, stiffness, sleep, energy and mood',
  medications: 'Doses taken, skipped and missed',
  records: 'Appointments, tests and imaging',
  activity: 'Left out when there is no health data',
  notes: 'What you wrote on check-ins, doses and records',
};

export function ReportChoicesScreen({ navigation }: ScreenProps<'ReportChoices'>): ReactElement {
  const formats = useFormats();
  const save = useSave();
  const setup = useRead(readReportSetup);
  const profile = useRead(readProfile);
  const [isEditingIdentity, setEditingIdentity] = useState(false);

  const include = (part: ReportPart, isIncluded: boolean): Promise<unknown> =>
    save((tx) =>
      changeReportChoices(tx, ({ leftOut }) => ({
        leftOut: [...leftOut.filter((other) => other !== part), ...(isIncluded ? [] : [part])],
      })),
    );

  return (
    <Screen
      title="What to include"
      subtitle="The report lists what is left out"
      onBack={navigation.goBack}
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      {setup && profile && (
        <>
          <Card list>
            <ListRow
              icon={UserRound}
              title={profile.name ?? 'Add your name'}
              detail={
                profile.birthDate
                  ? `Born ${formats.fullDate(profile.birthDate)}`
                  : 'Helps the clinic file the report'
              }
              onPress={() => setEditingIdentity(true)}
            />
          </Card>
          {setup.conditions.length > 1 && (
            <Card>
              <Chips<string | null>
                label="Condition"
                hint="Choosing one leaves out the other conditions' exercises and body regions."
                options={[
                  { value: null, label: 'All' },
                  ...setup.conditions.map(({ id, title }) => ({ value: id, label: title })),
                ]}
                value={setup.condition?.id ?? null}
                onChange={(conditionId) => save((tx) => changeReportChoices(tx, () => ({ conditionId })))}
              />
            </Card>
          )}
          <Card list>
            {REPORT_PARTS.map((part) => (
              <SwitchRow
                key={part}
                label={capitalised(PART_NAMES[part])}
                detail={PART_DETAILS[part]}
                value={!setup.leftOut.includes(part)}
                onChange={(isIncluded) => include(part, isIncluded)}
              />
            ))}
          </Card>
          {isEditingIdentity && <IdentitySheet profile={profile} onClose={() => setEditingIdentity(false)} />}
        </>
      )}
    </Screen>
  );
}
