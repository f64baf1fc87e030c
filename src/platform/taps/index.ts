import type { GestureResponderEvent } from 'react-native';

const WITHIN_MS = 350;
const WITHIN_POINTS = 24;

let last: { x: number; y: number; time: number } | null = null;

/** Says whether a press is the second half of a double tap. Call it for every press. */
export function isSecondTap(press: GestureResponderEvent | undefined): boolean {
  const before = last;
  const touch = press?.nativeEvent;
  // A press by a screen reader or a keyboard has no place.
  last = touch?.pageX ? { x: touch.pageX, y: touch.pageY, time: touch.timestamp } : null;
  if (!before || !last) return false;
  return (
    last.time - before.time < WITHIN_MS && Math.hypot(last.x - before.x, last.y - before.y) < WITHIN_POINTS
  );
}
