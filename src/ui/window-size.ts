import { useWindowDimensions } from 'react-native';
import { useLargeText } from './text-size';

/** A tablet or a desktop. A phone on its side is wide, but too low for a centred dialog. */
export function useIsRoomy(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= 700 && height >= 600;
}

export function useHasRail(): boolean {
  return useWindowDimensions().width >= 768;
}

/** True when two columns, each as wide as a phone, fit beside the rail. */
export function useHasTwoColumns(): boolean {
  const isLarge = useLargeText();
  return useWindowDimensions().width >= 880 && !isLarge;
}

/** Narrower than nearly every phone, or a phone with its display zoomed. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < 352;
}
