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
import { space, useTheme } from './theme';
import { useWindowSize } from './window-size';

/** Only an optional field can be cleared, so only it reports null. */
export type PickerProps<Value> = Omit<FieldProps, 'optional'> & {
  value: Value | null | undefined;
  hideLabel?: boolean;
} & (
    | { optional: true; onChange(value: Value | null): void }
    | { optional?: false; onChange(value: Value): void }
  );

type PickerFieldProps = PickerProps<string> & { mode: 'date' | 'time'; min?: LocalDate; max?: LocalDate };

/** A date cannot wrap, so it grows only as far as the narrowest screen shows it whole. */
const MAX_DATE_SCALE = 1.8;

/** What DateField and TimeField share. */
export function PickerField(props: PickerFieldProps): ReactElement {
  const { mode, label, hideLabel, optional, hint, value = null, min, max } = props;
  const { colors, isDark } = useTheme();
  const formats = useFormats();
  const [wasIncomplete, setIncomplete] = useState(false);
  const error = wasIncomplete ? `That was not a whole ${mode}, so nothing changed.` : props.error;
  const box = useInputBox(Boolean(error));
  const { isLargeText: isLarge, isNarrow } = useWindowSize();
  const clear = props.optional ? () => props.onChange(null) : undefined;

  return (
    <Field label={label} hideLabel={hideLabel} optional={optional} hint={hint} error={error}>
      <Row wrap={isLarge} style={{ alignItems: 'flex-start', justifyContent: 'flex-end' }}>
        <Stack style={isLarge ? { width: '100%' } : { flex: 1 }}>
          <DateTimeInput
            {...{ mode, label, value, min, max, formats }}
            look={{
              box: isNarrow ? { ...box, paddingHorizontal: space.keys } : box,
              text: { ...fontOf('body', MAX_DATE_SCALE), color: value ? colors.ink : colors.ink2 },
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
            label="Clear"
            spokenLabel={`Clear ${label.toLowerCase()}`}
            icon={X}
            iconOnly={!isLarge}
            variant="neutral"
            onPress={clear}
          />
        )}
      </Row>
    </Field>
  );
}
