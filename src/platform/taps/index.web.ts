import type { GestureResponderEvent } from 'react-native';

/** The browser counts clicks itself, at the speed that the person has set. */
export function isSecondTap(press: GestureResponderEvent | undefined): boolean {
  const click = press?.nativeEvent;
  return click instanceof MouseEvent && click.detail === 2;
}
