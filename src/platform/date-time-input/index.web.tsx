import { useState, type CSSProperties, type ReactElement } from 'react';
import { isLocalDate } from '@/core/time';
import type { DateTimeInputProps } from './contract';

export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  onClear,
  onIncomplete,
  min,
  max,
  look,
}: DateTimeInputProps): ReactElement {
  // A year passes through 0002 and 0020 while it is typed; the form hears only of whole values.
  const [draft, setDraft] = useState<string | null>(null);
  const { paddingHorizontal, ...box } = look.box;
  const style = {
    ...box,
    ...look.text,
    lineHeight: 'normal',
    paddingInline: paddingHorizontal,
    borderStyle: 'solid',
    boxSizing: 'border-box',
    width: '100%',
    minWidth: 0,
    colorScheme: look.isDark ? 'dark' : 'light',
  } as CSSProperties;

  return (
    <input
      type={mode}
      aria-label={label}
      value={draft ?? value ?? ''}
      min={min}
      max={max ?? (mode === 'date' ? '2999-12-31' : undefined)}
      style={style}
      onChange={({ target }) => {
        const isWhole = mode === 'date' ? isLocalDate(target.value) : target.value !== '';
        const isCleared = target.value === '' && !target.validity.badInput && onClear;
        setDraft(isWhole || isCleared ? null : target.value);
        if (isWhole) onChange(target.value);
        else if (isCleared) onClear();
      }}
      onBlur={({ target }) => {
        if (draft === null && !target.validity.badInput) return;
        setDraft(null);
        if (target.value === '' && !target.validity.badInput && onClear) return onClear();
        target.value = value ?? '';
        onIncomplete();
      }}
    />
  );
}
