import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useTapOrSlide } from '@/ui/tap-or-slide';
import { radius, useTheme } from '@/ui/theme';

const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -7,
  PageUp: 7,
  Home: -Infinity,
  End: Infinity,
};

interface ScrubberProps extends Pick<ViewProps, 'onLayout' | 'children'> {
  label: string;
  index: number;
  count: number;
  /** The point being read, in words. */
  reading: string;
  onStep(by: number): void;
  onTouch(x: number): void;
  onOpen(): void;
}

/** Makes a drawing a slider over its points, for a finger, the keyboard and screen readers. */
export function Scrubber(props: ScrubberProps): ReactElement {
  const { label, index, count, reading, onStep, onTouch, onOpen, onLayout, children } = props;
  const { colors } = useTheme();
  return (
    <View
      accessible
      tabIndex={0}
      role="slider"
      aria-label={label}
      aria-valuemin={1}
      aria-valuemax={count}
      aria-valuenow={index + 1}
      aria-valuetext={reading}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        actionName === 'activate' ? onOpen() : onStep(actionName === 'increment' ? 1 : -1)
      }
      onKeyDown={(event) => {
        const { key } = event.nativeEvent;
        if (KEY_STEPS[key]) onStep(KEY_STEPS[key]);
        else if (key === 'Enter') onOpen();
        else return;
        event.preventDefault();
      }}
      onLayout={onLayout}
      {...useTapOrSlide(onTouch)}
      style={{ borderRadius: radius.bar, outlineColor: colors.accent, outlineOffset: 2, cursor: 'pointer' }}
    >
      <View aria-hidden style={{ pointerEvents: 'none', overflow: 'hidden' }}>
        {children}
      </View>
    </View>
  );
}
