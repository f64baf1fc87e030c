import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { SIDES, SIDE_WORDS } from '@/core/exercises';
import type { ExerciseFields } from '@/core/exercises/exercise-form';
import { capitalised } from '@/core/wording';
import { Button } from '@/ui/Button';
import { bound } from '@/ui/bound';
import { Chips } from '@/ui/Chips';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { SwitchRow } from '@/ui/SwitchRow';
import type { ExerciseForm } from './exercise-form';
import { NameField } from './NameField';
import { RoundTimesFields } from './RoundTimesFields';
import { ScheduleFields } from './ScheduleFields';
import { TypedField } from './TypedField';

const SIDE_OPTIONS = SIDES.map((value) => ({
  value,
  label: capitalised(value),
  spokenLabel: capitalised(SIDE_WORDS[value]),
}));

/** Details start unfolded when any of them is set, so nothing prescribed is out of sight. */
function hasDetails(fields: ExerciseFields): boolean {
  const { durationSec, restSec, tempo, intervals, videoLink, perDirection, reminderOnly, roundsKind } =
    fields;
  return (
    Boolean(durationSec || restSec || tempo || intervals || videoLink || perDirection || reminderOnly) ||
    roundsKind !== 'count'
  );
}

export function ExerciseFieldset({ form }: { form: ExerciseForm }): ReactElement {
  const { control } = form;
  const [isUnfolded, setUnfolded] = useState(() => hasDetails(form.getValues()));
  return (
    <Stack gap="cards">
      <NameField form={form} />
      <Row equal>
        <TypedField form={form} name="sets" label="Sets" numeric />
        <TypedField form={form} name="reps" label="Reps" numeric />
        <TypedField form={form} name="holdSec" label="Hold (s)" aria-label="Hold in seconds" numeric />
      </Row>
      <TypedField
        form={form}
        name="load"
        label="Load"
        optional
        placeholder="Such as 5 kg or yellow band"
        autoCapitalize="none"
      />
      <Controller
        control={control}
        name="side"
        render={(state) => <Chips label="Side" optional options={SIDE_OPTIONS} {...bound(state)} />}
      />
      <ScheduleFields form={form} />
      {isUnfolded && <RoundTimesFields form={form} />}
      <TypedField form={form} name="note" label="Note" optional multiline lines={1} />
      {isUnfolded ? (
        <>
          <Row equal>
            <TypedField
              form={form}
              name="durationSec"
              label="Lasts (min)"
              aria-label="Duration in minutes"
              numeric
            />
            <TypedField
              form={form}
              name="restSec"
              label="Rest (s)"
              aria-label="Rest between sets in seconds"
              numeric
            />
            <TypedField form={form} name="tempo" label="Tempo" numeric />
          </Row>
          <TypedField
            form={form}
            name="intervals"
            label="Intervals"
            optional
            hint="Such as 2 min jog, 3 min walk. Sets says how many times."
          />
          <Controller
            control={control}
            name="perDirection"
            render={(state) => <SwitchRow label="In each direction" {...bound(state)} />}
          />
          <TypedField
            form={form}
            name="videoLink"
            label="Video link"
            optional
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </>
      ) : (
        <Button
          label="Duration, times and more"
          icon={ChevronDown}
          variant="plain"
          onPress={() => setUnfolded(true)}
        />
      )}
    </Stack>
  );
}
