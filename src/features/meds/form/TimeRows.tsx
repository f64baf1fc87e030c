import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { MOST_TIMES_A_DAY, nextFreeTime, type MedicationDraft } from '@/core/medications';
import { Button } from '@/ui/Button';
import { CheckRow } from '@/ui/CheckRow';
import { Divider } from '@/ui/Divider';
import { Field } from '@/ui/Field';
import { NumberField } from '@/ui/NumberField';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { TextField } from '@/ui/TextField';
import { useLargeText } from '@/ui/text-size';
import { space } from '@/ui/theme';
import { TimeField } from '@/ui/TimeField';
import { useDraftField } from './draft-field';

export function TimeRows({ countsSupply }: { countsSupply: boolean }): ReactElement {
  const { getValues, setValue } = useFormContext<MedicationDraft>();
  const { fields, append, remove } = useFieldArray<MedicationDraft, 'times'>({ name: 'times' });
  const dosesDiffer = useDraftField('dosesDiffer');

  function add(): void {
    const times = getValues('times');
    const { dose = null, units = 1 } = times.at(-1) ?? {};
    append({ time: nextFreeTime(times.map(({ time }) => time)), dose, units }, { shouldFocus: false });
  }

  function letDosesDiffer(differ: boolean): void {
    const { dose, units } = getValues();
    if (differ) {
      fields.forEach((_, index) => {
        setValue(`times.${index}.dose`, dose);
        setValue(`times.${index}.units`, units);
      });
    }
    dosesDiffer.onChange(differ);
  }

  return (
    <Field label="Times">
      <Stack>
        {fields.map(({ id }, index) => (
          <TimeRow
            key={id}
            index={index}
            hasDose={dosesDiffer.value}
            countsSupply={countsSupply}
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          />
        ))}
        {fields.length < MOST_TIMES_A_DAY && <Button label="Add a time" icon={Plus} onPress={add} />}
      </Stack>
      {(fields.length > 1 || dosesDiffer.value) && (
        <CheckRow label="A different dose at each time" value={dosesDiffer.value} onChange={letDosesDiffer} />
      )}
    </Field>
  );
}

interface TimeRowProps {
  index: number;
  hasDose: boolean;
  countsSupply: boolean;
  onRemove?(): void;
}

function TimeRow({ index, hasDose, countsSupply, onRemove }: TimeRowProps): ReactElement {
  const time = useDraftField(`times.${index}.time`);
  const dose = useDraftField(`times.${index}.dose`);
  const units = useDraftField(`times.${index}.units`);
  const number = index + 1;
  // Beside the button, large text would lose its am or pm.
  const isLarge = useLargeText();
  return (
    <Stack gap="keys">
      <Row wrap={isLarge} style={{ alignItems: 'flex-start' }}>
        <Stack style={isLarge ? { width: '100%' } : { flex: 1 }}>
          <TimeField label={`Time ${number}`} hideLabel {...time} />
        </Stack>
        {onRemove && (
          <Button
            label="Remove"
            spokenLabel={`Remove time ${number}`}
            icon={X}
            iconOnly={!isLarge}
            variant="neutral"
            onPress={onRemove}
          />
        )}
      </Row>
      {hasDose && (
        <>
          <Row equal style={{ marginBottom: space.keys }}>
            <TextField label={`Dose ${number}`} {...dose} />
            {countsSupply && (
              <NumberField
                label="Supply used"
                aria-label={`Supply used by dose ${number}`}
                kind="decimal"
                {...units}
              />
            )}
          </Row>
          <Divider />
        </>
      )}
    </Stack>
  );
}
