import { useRef } from 'react';

export const DOUBLE_TAP_MS = 600;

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
