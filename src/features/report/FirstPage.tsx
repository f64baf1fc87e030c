import Maximize from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReportDocument } from '@/core/report';
import { countOf } from '@/core/wording';
import { DocumentPreview } from '@/platform/document-preview';
import { Icon } from '@/ui/Icon';
import { useMeasured } from '@/ui/measured';
import { Row } from '@/ui/Row';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { radius, size, space, useTheme } from '@/ui/theme';

/** Page 1 of the document itself, which opens the rest. */
export function FirstPage({ report, onPress }: { report: ReportDocument; onPress(): void }): ReactElement {
  const { colors } = useTheme();
  const { width, onLayout } = useMeasured();
  const { paper, pages } = report;
  const label = `Preview, ${countOf(pages, 'page')}`;
  return (
    <Tappable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={[styles.frame, { backgroundColor: colors.card }]}
    >
      <Row spread wrap={false} style={styles.caption}>
        <Text strong color="accent">
          {label}
        </Text>
        <Icon icon={Maximize} />
      </Row>
      <View
        onLayout={onLayout}
        style={{ aspectRatio: paper.width / paper.height, borderTopWidth: 1, borderColor: colors.line }}
      >
        {width > 0 && (
          <DocumentPreview
            report={report}
            view="thumbnail"
            width={width}
            height={(width * paper.height) / paper.width}
          />
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.card, overflow: 'hidden' },
  caption: { minHeight: size.control, paddingHorizontal: space.page },
});
