import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { rangeProblem } from '@/core/report';
import { countOf, joinDetails } from '@/core/wording';
import { DocumentPreview } from '@/platform/document-preview';
import { useToday } from '@/state/moment';
import { dateParam, type ScreenProps } from '@/state/routes';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { useMeasured } from '@/ui/measured';
import { Screen } from '@/ui/Screen';
import { space } from '@/ui/theme';
import { ShareButton } from './ShareButton';
import { useReport } from './use-report';

export function ReportPreviewScreen({ navigation, route }: ScreenProps<'ReportPreview'>): ReactElement {
  const today = useToday();
  const [from, to] = [dateParam(route.params?.from), dateParam(route.params?.to)];
  const dates = from && to ? { from, to } : null;
  const problem = dates && rangeProblem(dates, today);
  const report = useReport(problem ? null : dates);
  const { width, height, onLayout } = useMeasured();
  const [isEnlarged, setEnlarged] = useState(false);

  if (problem) {
    return (
      <Screen title="Preview" onBack={navigation.goBack}>
        <Banner
          message={problem}
          action={{ label: 'Choose dates', onPress: () => navigation.popTo('Report') }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Preview"
      subtitle={report && joinDetails(countOf(report.pages, 'page'), report.paper.name)}
      onBack={navigation.goBack}
      scroll={false}
      actions={
        <Button
          label={isEnlarged ? 'Fit to width' : 'Enlarge'}
          icon={isEnlarged ? ZoomOut : ZoomIn}
          iconOnly
          onPress={() => setEnlarged(!isEnlarged)}
        />
      }
      footer={<ShareButton dates={dates} />}
    >
      <View onLayout={onLayout} style={styles.paper}>
        <View style={StyleSheet.absoluteFill}>
          {report && width > 0 && (
            <DocumentPreview
              report={report}
              width={width}
              height={height}
              view={isEnlarged ? 'actualSize' : 'fitted'}
            />
          )}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ paper: { flex: 1, marginHorizontal: -space.page } });
