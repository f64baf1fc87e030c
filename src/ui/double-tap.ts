import { useId, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { isSecondTap } from '@/platform/taps';

export const DOUBLE_TAP_MS = 600;

let lastPressed: string | null = null;

/**
 * Drops the second half of a double tap, which would land on whatever the first had put under the thumb,
 * or turn a switch back. With `mayRepeat`, a control can itself be pressed again at once.
 */
export function useSteadyPress(
  onPress: () => void,
  mayRepeat: boolean,
): (press?: GestureResponderEvent) => void {
  const id = useId();
  return (press) => {
    if (isSecondTap(press) && !(mayRepeat && lastPressed === id)) return;
    lastPressed = id;
    onPress();
  };
}

/** For a choice that a second tap clears. An unsteady hand's double tap keeps it. */
export function useClearableChoice<Value>(
  chosen: Value | null,
  onChange: (value: Value | null) => void,
): (tapped: Value) => void {
  const justChosen = useRef<ReturnType<typeof setTimeout> | null>(null);
  return (tapped) => {
    if (tapped === chosen) return justChosen.current === null ? onChange(null) : undefined;
    clearTimeout(justChosen.current ?? undefined);
    justChosen.current = setTimeout(() => (justChosen.current = null), DOUBLE_TAP_MS);
    onChange(tapped);
  };
}
