import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { useRestingFill } from './placement';
import { Row } from './Row';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { radius, size, useTheme } from './theme';

export interface Option<Value> {
  value: Value;
  label: string;
  spokenLabel?: string;
}

type ChipsProps<Value> = Omit<FieldProps, 'optional'> & {
  options: readonly Option<Value>[];
  hideLabel?: boolean;
} & (
    | { multiple: true; optional?: boolean; value: readonly Value[]; onChange(value: Value[]): void }
    | { multiple?: false; optional: true; value: Value | null; onChange(value: Value | null): void }
    | { multiple?: false; optional?: false; value: Value | null; onChange(value: Value): void }
  );

/** One choice, or with `multiple` several. An optional single choice is cleared by a second tap. */
export function Chips<Value>(props: ChipsProps<Value>): ReactElement {
  const { label, hideLabel, optional, hint, error, options, multiple } = props;
  const { colors } = useTheme();
  const resting = colors[useRestingFill()];
  const chosen: readonly (Value | null)[] = props.multiple ? props.value : [props.value];

  function toggle(value: Value): void {
    const wasChosen = chosen.includes(value);
    if (props.multiple)
      props.onChange(wasChosen ? props.value.filter((other) => other !== value) : [...props.value, value]);
    else if (props.optional && wasChosen) props.onChange(null);
    else props.onChange(value);
  }

  return (
    <Field label={label} hideLabel={hideLabel} optional={optional} hint={hint} error={error}>
      <Row gap="keys" role={multiple ? 'group' : 'radiogroup'} aria-label={label}>
        {options.map((option) => {
          const isChosen = chosen.includes(option.value);
          return (
            <Tappable
              key={String(option.value)}
              role={multiple ? 'checkbox' : 'radio'}
              aria-checked={isChosen}
              aria-label={option.spokenLabel}
              onPress={() => toggle(option.value)}
              style={[
                styles.chip,
                isChosen
                  ? { backgroundColor: colors.tint, borderColor: colors.accent, paddingHorizontal: 2 }
                  : { backgroundColor: resting, borderColor: resting },
              ]}
            >
              {isChosen && <Icon icon={Check} size={14} strokeWidth={2.5} />}
              <Text variant="secondary" color={isChosen ? 'accent' : 'ink'} style={styles.label}>
                {option.label}
              </Text>
            </Tappable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The tick takes its room from the padding, so a chip keeps its width and its neighbours stay put.
  chip: {
    minHeight: size.control,
    minWidth: size.control,
    maxWidth: '100%',
    flexGrow: 1,
    paddingHorizontal: 10,
    borderRadius: radius.control,
    borderWidth: 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  label: { fontWeight: '500' },
});
