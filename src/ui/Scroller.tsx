import { useRef, type ReactElement } from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewInstance,
  type ScrollViewProps,
} from 'react-native';
import { size } from './theme';

/** Room under a field for its hint or error. */
const UNDER_FIELD = size.control;

/** A ScrollView that keeps the field being typed in above the keyboard. A browser does that by itself. */
export function Scroller({ onScroll, ...rest }: ScrollViewProps): ReactElement {
  const scroll = useRef<ScrollViewInstance>(null);
  const shown = useRef({ offset: 0, height: 0 });

  function revealField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hasShrunk = layout.height < shown.current.height;
    shown.current.height = layout.height;
    const content = hasShrunk && scroll.current?.getInnerViewRef();
    if (!content) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content, (_left, top, _width, height) => {
      const y = top + height + UNDER_FIELD - layout.height;
      if (y > shown.current.offset) scroll.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      // iOS number pads have no key that closes them.
      keyboardDismissMode={Platform.OS === 'ios' ? 'on-drag' : 'none'}
      scrollEventThrottle={64}
      onLayout={Platform.OS === 'web' ? undefined : revealField}
      onScroll={(event) => {
        shown.current.offset = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      {...rest}
    />
  );
}
