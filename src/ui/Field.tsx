import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { radius, size, useTheme } from './theme';

export interface FieldProps {
  label: string;
  /** Says "Optional" beside the label. */
  optional?: boolean;
  hint?: string;
  error?: string;
}

interface FieldFrameProps extends FieldProps {
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  aside?: string;
  children: ReactNode;
}

export function FieldError({ message }: { message: string }): ReactElement {
  // The alert role announces it on the web; phones must be told.
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Row wrap={false} gap="keys" role="alert">
      <Icon icon={CircleAlert} size={18} color="pain" />
      <Text variant="secondary" color="pain" strong>
        {message}
      </Text>
    </Row>
  );
}

/** The label above a control, and its hint or error below. */
export function Field({
  label,
  hideLabel,
  optional,
  aside = optional ? 'Optional' : undefined,
  hint,
  error,
  children,
}: FieldFrameProps): ReactElement {
  return (
    <Stack gap="keys">
      {!hideLabel && (
        <Row spread style={{ rowGap: 0 }}>
          <Text variant="row">{label}</Text>
          {aside ? <Text variant="secondary">{aside}</Text> : null}
        </Row>
      )}
      {children}
      {error ? <FieldError message={error} /> : hint ? <Text variant="caption">{hint}</Text> : null}
    </Stack>
  );
}

export function useInputBox(hasError: boolean): ViewStyle {
  const { colors } = useTheme();
  return {
    minHeight: size.control,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: hasError ? colors.pain : colors.edge,
    backgroundColor: colors.card,
    outlineColor: colors.accent,
    paddingHorizontal: 14,
  };
}
