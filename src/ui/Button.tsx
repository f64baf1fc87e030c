import { useContext, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { PlacementContext, useRestingFill } from './placement';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { radius, size, space, useTheme, type ColorName } from './theme';
import { useWindowSize } from './window-size';

type ButtonVariant = 'primary' | 'tinted' | 'neutral' | 'card' | 'plain';

export type ButtonProps = {
  label: string;
  /** The whole label for screen readers: "Mark naproxen 250 mg, 8 am, as taken". */
  spokenLabel?: string;
  onPress(): void;
  /** By default `card` in a header, `primary` in a footer and `tinted` elsewhere. */
  variant?: ButtonVariant;
  /** Takes the spare width of a Row. */
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
} & ({ icon?: IconShape; iconOnly?: false } | { icon: IconShape; iconOnly: true });

export function Button({
  label,
  spokenLabel,
  onPress,
  variant,
  icon,
  iconOnly,
  grow,
  busy,
  disabled,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const placement = useContext(PlacementContext);
  const inHeader = placement === 'header';
  const inFooter = placement === 'footer' || placement === 'sheetFooter';
  const { isNarrow } = useWindowSize();
  const looks: Record<ButtonVariant, { fill?: ColorName; ink: ColorName }> = {
    primary: { fill: 'accent', ink: 'onAccent' },
    tinted: { fill: 'tint', ink: 'accent' },
    neutral: { fill: useRestingFill(), ink: 'ink' },
    card: { fill: 'card', ink: 'accent' },
    plain: { ink: 'accent' },
  };
  const { fill, ink } = looks[variant ?? (inHeader ? 'card' : inFooter ? 'primary' : 'tinted')];

  return (
    <Tappable
      aria-label={spokenLabel ?? (iconOnly ? label : undefined)}
      aria-busy={busy}
      disabled={disabled}
      // A busy button stays enabled, so that it keeps the keyboard's focus.
      onPress={() => busy || onPress()}
      style={[
        styles.button,
        fill ? { backgroundColor: colors[fill] } : styles.plain,
        inFooter && styles.action,
        inFooter && isNarrow && styles.narrowAction,
        inHeader && styles.round,
        iconOnly && styles.iconOnly,
        grow && styles.grow,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon icon={icon} color={ink} size={iconOnly ? 22 : 20} />
      )}
      {!iconOnly && (
        <Text variant="row" color={ink} centered>
          {label}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    minWidth: size.control,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: space.keys,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.buttons,
  },
  plain: { paddingHorizontal: 4 },
  action: {
    minHeight: size.action,
    minWidth: size.action,
    borderRadius: radius.action,
    paddingHorizontal: 20,
  },
  narrowAction: { paddingHorizontal: space.rows },
  round: { borderRadius: radius.round },
  iconOnly: { paddingHorizontal: 0 },
  grow: { flexGrow: 1 },
});
