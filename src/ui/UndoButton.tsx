import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { DOUBLE_TAP_MS } from './double-tap';

/** Appears where the thumb just was, so it ignores the second half of a double tap. */
export function UndoButton(props: Pick<ButtonProps, 'onPress' | 'spokenLabel' | 'variant'>): ReactElement {
  const [isArmed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={{ pointerEvents: isArmed ? 'auto' : 'box-only' }}>
      <Button label="Undo" variant="neutral" {...props} onPress={() => isArmed && props.onPress()} />
    </View>
  );
}
