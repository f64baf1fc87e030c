import { useId, type ReactElement } from 'react';
import { Pressable, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Line, Path, Text as SvgText } from 'react-native-svg';
import type { BodyView, Region } from '@/core/body';
import { FIGURE_BOX, FIGURES, regionAt, sideLetters, type RegionShape } from '@/core/body/figure';
import { isSecondTap } from '@/platform/taps';
import { fontFamily, useTheme } from './theme';

export interface FigureMark {
  region: Region;
  /** Null marks the region without a number. */
  intensity: number | null;
}

interface BodyFigureProps {
  view: BodyView;
  marks: readonly FigureMark[];
  /** The figure takes the largest size that fits both. */
  maxWidth: number;
  maxHeight: number;
  /** What it shows, in words. Taps need a pointer, so offer the same regions as a list too. */
  label: string;
  onPressRegion?(region: Region): void;
}

const PIN_RADIUS = 13;
/** Below this scale a pin would hide its region, so it moves out beside the figure. */
const SCALE_FOR_PINS_ON_BODY = 0.7;
const MOST_PINS_BESIDE = 6;

type MarkedShape = RegionShape & FigureMark;
type Pin = MarkedShape & { pinX: number; pinY: number };

function pinsBeside(shapes: readonly MarkedShape[], radius: number): Pin[] {
  return [-1, 1].flatMap((side) => {
    const column = shapes
      .filter(({ x, intensity }) => intensity !== null && (x < 0 ? -1 : 1) === side)
      .slice(0, MOST_PINS_BESIDE)
      .sort((a, b) => a.y - b.y);
    const pitch = 2.15 * radius;
    let highestFree = 76 + radius;
    return column.map((shape, index) => {
      const lowestFree = FIGURE_BOX.y + FIGURE_BOX.height - (column.length - index - 0.5) * pitch;
      const pinY = Math.min(lowestFree, Math.max(shape.y, highestFree));
      highestFree = pinY + pitch;
      const reach = pinY > 330 ? 72 + radius : FIGURE_BOX.width / 2 - radius - 3;
      return { ...shape, pinX: side * reach, pinY };
    });
  });
}

/** The body from the front or the back, lettered with the person's own left and right. */
export function BodyFigure({
  view,
  marks,
  maxWidth,
  maxHeight,
  label,
  onPressRegion,
}: BodyFigureProps): ReactElement {
  const { colors, ramp } = useTheme();
  const clipId = `body${useId().replace(/\W/g, '')}`;
  const { outline, detail, shapes } = FIGURES[view];
  const scale = Math.max(0.2, Math.min(maxWidth / FIGURE_BOX.width, maxHeight / FIGURE_BOX.height));
  const radius = PIN_RADIUS / scale;
  const marked = marks.flatMap((mark) =>
    shapes.filter(({ region }) => region === mark.region).map((shape) => ({ ...shape, ...mark })),
  );
  const pins =
    scale >= SCALE_FOR_PINS_ON_BODY
      ? marked.map((shape) => ({ ...shape, pinX: shape.x, pinY: shape.y }))
      : pinsBeside(marked, radius);
  const lettering = { fontFamily, fontWeight: '700', fontSize: 15 / scale, textAnchor: 'middle' } as const;
  const fillOf = (intensity: number | null): string =>
    intensity === null ? colors.accent : intensity === 0 ? 'none' : ramp(intensity).fill;

  function press(event: GestureResponderEvent): void {
    if (isSecondTap(event)) return;
    const { nativeEvent } = event;
    // On the web a press is a click, which has its own names for the place.
    const { offsetX = nativeEvent.locationX, offsetY = nativeEvent.locationY } = nativeEvent as {
      offsetX?: number;
      offsetY?: number;
    };
    const tap = { x: FIGURE_BOX.x + offsetX / scale, y: FIGURE_BOX.y + offsetY / scale };
    const region =
      pins.find(({ pinX, pinY }) => Math.hypot(pinX - tap.x, pinY - tap.y) <= radius)?.region ??
      regionAt(view, tap);
    if (region) onPressRegion?.(region);
  }

  return (
    <Pressable
      accessible
      role="img"
      aria-label={label}
      tabIndex={-1}
      onPress={onPressRegion && press}
      style={{ cursor: onPressRegion ? 'pointer' : 'auto' }}
    >
      <View aria-hidden style={{ pointerEvents: 'none' }}>
        <Svg
          width={FIGURE_BOX.width * scale}
          height={FIGURE_BOX.height * scale}
          viewBox={`${FIGURE_BOX.x} ${FIGURE_BOX.y} ${FIGURE_BOX.width} ${FIGURE_BOX.height}`}
        >
          <Defs>
            <ClipPath id={clipId}>
              <Path d={outline} />
            </ClipPath>
          </Defs>
          <Path d={outline} fill={colors.body} />
          <G clipPath={`url(#${clipId})`} strokeLinejoin="round">
            {marked.map(({ region, path, intensity }) => (
              <Path key={region} d={path} fill={fillOf(intensity)} />
            ))}
            <Path
              d={shapes.map(({ path }) => path).join('')}
              fill="none"
              stroke={colors.card}
              strokeWidth={1.3}
            />
          </G>
          <G fill="none" stroke={colors.edge} strokeLinecap="round" strokeLinejoin="round">
            <Path d={detail} strokeOpacity={0.55} />
            <Path d={outline} strokeWidth={Math.max(1.1, 0.8 / scale)} />
          </G>
          {sideLetters(view).map(({ letter, x, y }) => (
            <SvgText key={letter} x={x} y={y} fill={colors.ink2} {...lettering}>
              {letter}
            </SvgText>
          ))}
          {pins.map(({ region, intensity, x, y, pinX, pinY }) => {
            const { fill, numeral } =
              intensity === null ? { fill: colors.accent, numeral: colors.onAccent } : ramp(intensity);
            return (
              <G key={region}>
                <Line x1={x} y1={y} x2={pinX} y2={pinY} stroke={colors.ink2} strokeWidth={1 / scale} />
                <Circle
                  cx={pinX}
                  cy={pinY}
                  r={radius}
                  fill={fill}
                  stroke={colors.ink}
                  strokeWidth={1.5 / scale}
                />
                <SvgText x={pinX} y={pinY + 5.3 / scale} fill={numeral} {...lettering}>
                  {intensity === null ? '•' : String(Math.round(intensity))}
                </SvgText>
              </G>
            );
          })}
        </Svg>
      </View>
    </Pressable>
  );
}
