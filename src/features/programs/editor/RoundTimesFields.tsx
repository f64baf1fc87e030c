import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Controller, useController, useWatch } from 'react-hook-form';
import { MAX_ROUNDS } from '@/core/exercises';
import { capitalised } from '@/core/wording';
import { Button } from '@/ui/Button';
import { bound } from '@/ui/bound';
import { Chips } from '@/ui/Chips';
import { FieldError } from '@/ui/Field';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { SwitchRow } from '@/ui/SwitchRow';
import { TimeField } from '@/ui/TimeField';
import type { ExerciseForm } from './exercise-form';

const ROUNDS_OPTIONS = [
  { value: 'count', label: 'Any time' },
  { value: 'named', label: 'Set times' },
  { value: 'hourly', label: 'Every few hours' },
] as const;

const USUAL_GAPS = [30, 60, 120, 180, 240];

function SetTimes({ form }: { form: ExerciseForm }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'namedRounds' });
  const rounds = field.value;
  return (
    <>
      {rounds.map(({ name, time }, index) => (
        <Row key={index} wrap={false} style={{ alignItems: 'flex-end' }}>
          <Stack grow>
            <TimeField
              label={name ? capitalised(name) : `Round ${index + 1}`}
              value={time}
              onChange={(picked: string) =>
                field.onChange(rounds.map((round, at) => (at === index ? { name, time: picked } : round)))
              }
            />
          </Stack>
          <Button
            label={`Remove round ${index + 1}`}
            icon={X}
            iconOnly
            variant="neutral"
            onPress={() => field.onChange(rounds.filter((_, at) => at !== index))}
          />
        </Row>
      ))}
      {fieldState.error?.message && <FieldError message={fieldState.error.message} />}
      <Button
        label="Add a time"
        icon={Plus}
        disabled={rounds.length >= MAX_ROUNDS}
        onPress={() => field.onChange([...rounds, { name: null, time: null }])}
      />
    </>
  );
}

function HourlyTimes({ form }: { form: ExerciseForm }): ReactElement {
  const { field: gap } = useController({ control: form.control, name: 'everyMinutes' });
  const options = [...new Set([...USUAL_GAPS, gap.value])].map((value) => ({
    value,
    label: value % 60 === 0 ? `${value / 60} h` : `${value} min`,
  }));
  return (
    <>
      <Chips label="Every" options={options} value={gap.value} onChange={gap.onChange} />
      <Row equal>
        {(['first', 'last'] as const).map((name) => (
          <Controller
            key={name}
            control={form.control}
            name={name}
            render={(state) => <TimeField label={`${capitalised(name)} round`} {...bound(state)} />}
          />
        ))}
      </Row>
    </>
  );
}

export function RoundTimesFields({ form }: { form: ExerciseForm }): ReactElement | null {
  const { control } = form;
  const [daysKind, roundsKind] = useWatch({ control, name: ['daysKind', 'roundsKind'] });
  if (daysKind === 'asNeeded') return null;
  return (
    <>
      <Controller
        control={control}
        name="roundsKind"
        render={(state) => <Chips label="Time of day" options={ROUNDS_OPTIONS} {...bound(state)} />}
      />
      {roundsKind === 'named' && <SetTimes form={form} />}
      {roundsKind === 'hourly' && <HourlyTimes form={form} />}
      <Controller
        control={control}
        name="reminderOnly"
        render={(state) => (
          <SwitchRow label="Reminder only" detail="Left out of your percentages" {...bound(state)} />
        )}
      />
    </>
  );
}
