import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useScoreColors } from './score-scale';
import { Text } from './Text';

interface ScorePinProps {
  score: number;
  tenIsBest?: boolean;
  size?: number;
}

/** A score in its colour. A mean is shown rounded. */
export function ScorePin({ score, tenIsBest, size = 28 }: ScorePinProps): ReactElement {
  const { fill, numeral, ring } = useScoreColors(tenIsBest)(score);
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        borderWidth: size > 30 ? 2.5 : 1.5,
        borderColor: ring,
        backgroundColor: fill,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Text
        variant={size > 30 ? 'row' : 'secondary'}
        maxScale={1}
        style={{ color: numeral, fontWeight: '700' }}
      >
        {Math.round(score)}
      </Text>
    </View>
  );
}
