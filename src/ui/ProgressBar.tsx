import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, useTheme } from './theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
}

export function ProgressBar({ label, value }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(100 * Math.min(1, Math.max(0, value)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ height: 8, borderRadius: radius.bar, backgroundColor: colors.line, overflow: 'hidden' }}
    >
      <View style={{ flex: 1, width: `${percent}%`, backgroundColor: colors.accent }} />
    </View>
  );
}
