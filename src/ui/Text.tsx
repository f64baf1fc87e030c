import type { ReactElement } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { fontOf, MAX_TEXT_SCALE } from './text-size';
import { useTheme, type ColorName, type TextVariant } from './theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Secondary and caption text is `ink2` unless told otherwise; the rest is `ink`. */
  color?: ColorName;
  strong?: boolean;
  centered?: boolean;
  /** Makes it a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
  /** For a numeral inside a shape of fixed size. */
  maxScale?: number;
}

const lettering = new Map<string, TextStyle>();

/** On the web a registered style is a CSS class, which costs far less than seven inline properties on each text. */
function letteringOf(variant: TextVariant, maxScale?: number): TextStyle {
  const key = `${variant} ${maxScale}`;
  const style =
    lettering.get(key) ??
    StyleSheet.create({ text: { ...fontOf(variant, maxScale), flexShrink: 1, maxWidth: '100%' } }).text;
  lettering.set(key, style);
  return style;
}

export function Text({
  variant = 'body',
  color,
  strong,
  centered,
  heading,
  maxScale = MAX_TEXT_SCALE[variant],
  style,
  ...rest
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const quiet = variant === 'secondary' || variant === 'caption';
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[
        letteringOf(variant, maxScale),
        { color: colors[color ?? (quiet ? 'ink2' : 'ink')] },
        variant === 'timer' && { fontVariant: ['tabular-nums'] },
        strong && { fontWeight: '600' },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
