import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import type { LocalDate } from '@/core/time';
import { DateTimeInput } from '@/platform/date-time-input';
import { Button } from './Button';
import { Field, useInputBox, type FieldProps } from './Field';
import { useFormats } from './formats';
import { Row } from './Row';
import { Stack } from './Stack';
import { fontOf } from './text-size';
import { useTheme } from './theme';

/** Only an optional field can be cleared, so only it reports null. */
export type PickerProps<Value> = Omit<FieldProps, 'optional'> & {
  value: Value | null | undefined;
  hideLabel?: boolean;
} & (
    | { optional: true; onChange(value: Value | null): void }
    | { optional?: false; onChange(value: Value): void }
  );

type PickerFieldProps = PickerProps<string> & { mode: 'date' | 'time'; min?: LocalDate; max?: LocalDate };

/** What DateField and TimeField share. */
export function PickerField(props: PickerFieldProps): ReactElement {
  const { mode, label, hideLabel, optional, hint, value = null, min, max } = props;
  const { colors, isDark } = useTheme();
  const formats = useFormats();
  const [wasIncomplete, setIncomplete] = useState(false);
  const error = wasIncomplete ? `That was not a whole ${mode}, so nothing changed.` : props.error;
  const box = useInputBox(Boolean(error));
  const clear = props.optional ? () => props.onChange(null) : undefined;

  return (
    <Field label={label} hideLabel={hideLabel} optional={optional} hint={hint} error={error}>
      <Row wrap={false} style={{ alignItems: 'flex-start' }}>
        <Stack grow>
          <DateTimeInput
            {...{ mode, label, value, min, max, formats }}
            look={{
              box,
              text: { ...fontOf('body'), color: value ? colors.ink : colors.ink2 },
              accent: colors.accent,
              isDark,
            }}
            onChange={(picked) => {
              setIncomplete(false);
              props.onChange(picked);
            }}
            onClear={clear}
            onIncomplete={() => setIncomplete(true)}
          />
        </Stack>
        {clear && value !== null && (
          <Button
            label={`Clear ${label.toLowerCase()}`}
            icon={X}
            iconOnly
            variant="neutral"
            onPress={clear}
          />
        )}
      </Row>
    </Field>
  );
}
