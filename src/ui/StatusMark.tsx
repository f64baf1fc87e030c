import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from './theme';

export type Status = 'done' | 'partial' | 'skipped' | 'missed' | 'later';

interface StatusMarkProps {
  status: Status;
  /** Needed only where no words beside the mark say the same. */
  label?: string;
}

/** Each status has its own shape, and none is red. */
export const StatusMark = memo(function StatusMark({ status, label }: StatusMarkProps): ReactElement {
  const { colors } = useTheme();
  const ring = { cx: 12, cy: 12, r: 11, fill: 'none', strokeWidth: 1.5 };
  const pen = { fill: 'none', strokeWidth: 2, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <View {...(label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true })}>
      <Svg width={24} height={24} viewBox="0 0 24 24">
        {status === 'done' && (
          <>
            <Circle cx={12} cy={12} r={12} fill={colors.accent} />
            <Path d="M7.5 12.4l3 3 6-6.4" stroke={colors.onAccent} {...pen} />
          </>
        )}
        {status === 'partial' && (
          <>
            <Circle {...ring} stroke={colors.accent} />
            <Path d="M12 1a11 11 0 0 0 0 22z" fill={colors.accent} />
          </>
        )}
        {status === 'skipped' && (
          <>
            <Circle {...ring} stroke={colors.edge} />
            <Path d="M8 12h8" stroke={colors.ink2} {...pen} />
          </>
        )}
        {status === 'missed' && <Circle {...ring} stroke={colors.edge} strokeDasharray="3.3 2.46" />}
        {status === 'later' && <Circle cx={12} cy={12} r={3} fill={colors.edge} />}
      </Svg>
    </View>
  );
});
