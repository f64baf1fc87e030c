import type { TextStyle, ViewStyle } from 'react-native';
import type { Formats, LocalDate } from '@/core/time';

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** A LocalDate or a WallTime, by mode. */
  value: string | null;
  onChange(value: string): void;
  /** Browsers only: the field was emptied. Without this, emptying it counts as incomplete. */
  onClear?(): void;
  /** Browsers only: the field was left half typed, and shows the last whole value again. */
  onIncomplete(): void;
  min?: LocalDate;
  max?: LocalDate;
  formats: Formats;
  look: { box: ViewStyle; text: TextStyle; accent: string; isDark: boolean };
}
