import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { evenWidths } from './even-rows';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { useMeasured } from './measured';
import { useRestingFill } from './placement';
import { Row } from './Row';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { radius, size, space, useTheme } from './theme';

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

const PADDING = 9;
const BORDER = 2;

/** One choice, or with `multiple` several. An optional single choice is cleared by a second tap. */
export function Chips<Value>(props: ChipsProps<Value>): ReactElement {
  const { label, hideLabel, optional, hint, error, options, multiple } = props;
  const { colors } = useTheme();
  const resting = colors[useRestingFill()];
  const chosen: readonly (Value | null)[] = props.multiple ? props.value : [props.value];

  const { width: room, onLayout } = useMeasured();
  const [labelWidths, setLabelWidths] = useState<Record<string, number>>({});
  const widths = options.map((option) =>
    Math.max(size.control, (labelWidths[option.label] ?? 0) + 2 * (PADDING + BORDER)),
  );
  const evened = room > 0 ? evenWidths(widths, room, space.keys) : [];

  function toggle(value: Value): void {
    const wasChosen = chosen.includes(value);
    if (props.multiple)
      props.onChange(wasChosen ? props.value.filter((other) => other !== value) : [...props.value, value]);
    else if (props.optional && wasChosen) props.onChange(null);
    else props.onChange(value);
  }

  return (
    <Field label={label} hideLabel={hideLabel} optional={optional} hint={hint} error={error}>
      <Row gap="keys" role={multiple ? 'group' : 'radiogroup'} aria-label={label} onLayout={onLayout}>
        {options.map((option, index) => {
          const isChosen = chosen.includes(option.value);
          const width = evened[index];
          return (
            <Tappable
              key={String(option.value)}
              role={multiple ? 'checkbox' : 'radio'}
              aria-checked={isChosen}
              aria-label={option.spokenLabel}
              onPress={() => toggle(option.value)}
              style={[
                styles.chip,
                // A little short, so that rounding never pushes the last of a row onto the next.
                width !== undefined && { flexGrow: 0, width: width - 0.25 },
                isChosen
                  ? { backgroundColor: colors.tint, borderColor: colors.accent, paddingHorizontal: 0 }
                  : { backgroundColor: resting, borderColor: resting },
              ]}
            >
              {isChosen && <Icon icon={Check} size={14} strokeWidth={2.5} />}
              <Text
                variant="secondary"
                centered
                color={isChosen ? 'accent' : 'ink'}
                style={styles.label}
                onLayout={({ nativeEvent: { layout } }) => {
                  // Only the widest counts, or a label that wrapped in its cell would change the rows again.
                  if (layout.width > (labelWidths[option.label] ?? 0))
                    setLabelWidths((known) => ({ ...known, [option.label]: layout.width }));
                }}
              >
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
    paddingHorizontal: PADDING,
    borderRadius: radius.control,
    borderWidth: BORDER,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  label: { fontWeight: '500' },
});
