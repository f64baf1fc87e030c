import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MarkedPlace } from '@/core/body';
import { BodyPair } from '@/ui/BodyPair';
import { useMeasured } from '@/ui/measured';
import { size, space, useTheme } from '@/ui/theme';

/** Any shorter, and a marked region could not be made out. */
const SMALLEST_FIGURE = 120;

interface MarkPreviewProps {
  marks: readonly MarkedPlace[];
  sheetHeight: number;
}

/** Both views, shrunk to fit between the header and the mark sheet. It lies over the page, which keeps its place. */
export function MarkPreview({ marks, sheetHeight }: MarkPreviewProps): ReactElement {
  const { colors } = useTheme();
  const top = useSafeAreaInsets().top + space.buttons + size.control + space.keys;
  const { height, onLayout } = useMeasured();
  const room = height - sheetHeight - space.buttons;
  return (
    <View aria-hidden onLayout={onLayout} style={[styles.cover, { top, backgroundColor: colors.bg }]}>
      {sheetHeight > 0 && room >= SMALLEST_FIGURE && (
        <View style={[styles.pair, { maxWidth: 2 * room }]}>
          <BodyPair height={room} marks={marks.map((mark) => ({ ...mark, views: [mark.view] }))} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  pair: { width: '100%', alignSelf: 'center' },
});
