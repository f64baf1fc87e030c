import type { ComponentRef, ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { Field, useInputBox, type FieldProps } from './Field';
import { useFormats } from './formats';
import { fontOf } from './text-size';
import { space, useTheme } from './theme';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText' | 'style' | 'maxLength'> {
  value: string | null | undefined;
  onChange(text: string): void;
  hideLabel?: boolean;
  /** Shows "12 / 1,000". Longer text is kept, for the form to refuse, rather than cut. */
  limit?: number;
  /** The height of a multiline field. */
  lines?: number;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  hideLabel,
  optional,
  hint,
  error,
  value,
  onChange,
  limit,
  lines = 3,
  ...input
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const formats = useFormats();
  const box = useInputBox(Boolean(error));
  const font = fontOf('body');
  const text = value ?? '';
  const count = limit === undefined ? undefined : `${formats.number(text.length)} / ${formats.number(limit)}`;
  return (
    <Field label={label} hideLabel={hideLabel} optional={optional} aside={count} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={text}
        onChangeText={onChange}
        placeholderTextColor={colors.ink2}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        style={[
          box,
          font,
          { color: colors.ink, paddingVertical: space.cards },
          input.multiline && {
            minHeight: lines * (font.lineHeight ?? 0) + 2 * space.cards,
            textAlignVertical: 'top',
          },
        ]}
        {...input}
      />
    </Field>
  );
}
