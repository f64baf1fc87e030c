import { useRef } from 'react';
import type { ViewProps } from 'react-native';

const DRAG_SLOP = 8;

/**
 * Props for a view that is tapped or slid along. `onTouch` gets the distance from its left edge. A touch counts only
 * once it proves to be a tap or a sideways slide, so scrolling past is safe. Children must take no pointer events.
 */
export function useTapOrSlide(onTouch: (x: number, isTap: boolean) => void): ViewProps {
  const touch = useRef({ left: 0, x: 0, y: 0, isSlide: false });
  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent: { pageX, pageY, locationX } }) => {
      touch.current = { left: pageX - locationX, x: pageX, y: pageY, isSlide: false };
    },
    onResponderMove: ({ nativeEvent: { pageX, pageY } }) => {
      const across = Math.abs(pageX - touch.current.x);
      touch.current.isSlide ||= across > DRAG_SLOP && across > Math.abs(pageY - touch.current.y);
      if (touch.current.isSlide) onTouch(pageX - touch.current.left, false);
    },
    onResponderRelease: ({ nativeEvent: { pageX, pageY } }) => {
      if (touch.current.isSlide || Math.abs(pageY - touch.current.y) > 2 * DRAG_SLOP) return;
      onTouch(pageX - touch.current.left, true);
    },
    onResponderTerminationRequest: () => !touch.current.isSlide,
  };
}
