import { createContext, useContext } from 'react';

interface WindowSize {
  /** Side-by-side layouts should stack. */
  isLargeText: boolean;
  /** Narrower than nearly every phone, or a phone with its display zoomed. */
  isNarrow: boolean;
  /** A tablet or a desktop. A phone on its side is wide, but too low for a centred dialog. */
  isRoomy: boolean;
  /** A phone on its side. */
  isLow: boolean;
  hasRail: boolean;
  /** Two columns, each as wide as a phone, fit beside the rail. */
  hasTwoColumns: boolean;
}

export function windowSizeOf(width: number, height: number, textScale: number): WindowSize {
  const isLargeText = textScale >= 1.35;
  return {
    isLargeText,
    isNarrow: width < 352,
    isRoomy: width >= 700 && height >= 600,
    isLow: width >= 560 && height < 480,
    hasRail: width >= 768,
    hasTwoColumns: width >= 880 && !isLargeText,
  };
}

export const WindowSizeContext = createContext(windowSizeOf(390, 844, 1));

export function useWindowSize(): WindowSize {
  return useContext(WindowSizeContext);
}
