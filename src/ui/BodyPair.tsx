import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BODY_VIEWS, regionName, type BodyView, type Region } from '@/core/body';
import { capitalised, listInWords } from '@/core/wording';
import { BodyFigure, type FigureMark } from './BodyFigure';
import { useMeasured } from './measured';

interface BodyPairProps {
  marks: readonly (FigureMark & { views: readonly BodyView[] })[];
  height: number;
  onPressRegion?(region: Region, view: BodyView): void;
}

/** "Front of the body: left knee marked" */
export function figureLabel(view: BodyView, marks: readonly FigureMark[]): string {
  const regions = marks.map(({ region }) => regionName(region).toLowerCase());
  return `${capitalised(view)} of the body: ${listInWords(regions) || 'nothing'} marked`;
}

/** Front and back, side by side. */
export function BodyPair({ marks, height, onPressRegion }: BodyPairProps): ReactElement {
  const { width, onLayout } = useMeasured();
  return (
    <View
      onLayout={onLayout}
      style={{ height, flexDirection: 'row', justifyContent: 'space-around', alignItems: 'center' }}
    >
      {width > 0 &&
        BODY_VIEWS.map((view) => {
          const inView = marks.filter(({ views }) => views.includes(view));
          return (
            <BodyFigure
              key={view}
              view={view}
              marks={inView}
              label={figureLabel(view, inView)}
              maxWidth={width / 2}
              maxHeight={height}
              onPressRegion={onPressRegion && ((region) => onPressRegion(region, view))}
            />
          );
        })}
    </View>
  );
}
