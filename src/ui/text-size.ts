import type { TextStyle } from 'react-native';
import { manualTextScale } from '@/platform/text-scale';
import { fontFamily, typeScale, type TextVariant } from './theme';
import { useWindowSize } from './window-size';

/** Text that is already big, or shares a line five ways, grows less, so that a word still fits the screen. */
export const MAX_TEXT_SCALE: Partial<Record<TextVariant, number>> = {
  timer: 1.2,
  title: 1.4,
  figure: 1.5,
  section: 1.7,
  tab: 1.1,
};

export function fontOf(variant: TextVariant, maxScale = MAX_TEXT_SCALE[variant] ?? Infinity): TextStyle {
  const { fontSize, lineHeight, fontWeight } = typeScale[variant];
  const scale = Math.min(manualTextScale(), maxScale);
  return {
    fontFamily,
    fontWeight,
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    // The phones' own fonts tighten as they grow; the web's fallbacks do not.
    letterSpacing: fontFamily && fontSize > 13 ? -0.018 * fontSize : undefined,
  };
}

/** True when side-by-side layouts should stack. */
export function useLargeText(): boolean {
  return useWindowSize().isLargeText;
}
