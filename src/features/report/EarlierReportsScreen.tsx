import { FlashList } from '@shopify/flash-list';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { savedReportPath, type SavedReport } from '@/core/report';
import { wallClockAt } from '@/core/time';
import { countOf, joinDetails } from '@/core/wording';
import { deleteReport, readSavedReports } from '@/data/reports';
import { printer } from '@/platform/print';
import { useRead } from '@/state/read';
import type { ScreenProps } from '@/state/routes';
import { useAttempt } from '@/state/save';
import { useServices } from '@/state/services';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { useFeedback } from '@/ui/feedback';
import { useFormats } from '@/ui/formats';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { includedText } from './wording';

function SavedReportCard({ report }: { report: SavedReport }): ReactElement {
  const services = useServices();
  const formats = useFormats();
  const attempt = useAttempt();
  const feedback = useFeedback();
  const [isBusy, setBusy] = useState(false);
  const { date, time } = wallClockAt(report.createdAt, services.clock.zone());
  const made = `${formats.fullDate(date)}, ${formats.time(time)}`;
  const name = `report for ${formats.range(report)}, made ${made}`;

  const share = async (): Promise<void> => {
    setBusy(true);
    await attempt('The report was not shared.', async () =>
      printer.handOver(report.title, await services.files.read(savedReportPath(report.id))),
    );
    setBusy(false);
  };
  const remove = async (): Promise<void> => {
    const message = 'Your entries stay, and so does any copy that you shared.';
    if (!(await feedback.confirm({ title: 'Delete this report?', message, confirmLabel: 'Delete' }))) return;
    if (await attempt('The report was not deleted.', () => deleteReport(services, report.id)))
      feedback.announce('Report deleted');
  };

  return (
    <Card style={{ marginBottom: space.cards }}>
      <Stack gap="tight">
        <Text strong heading={2}>
          {formats.range(report)}
        </Text>
        <Text variant="secondary">{joinDetails(`Made ${made}`, countOf(report.pages, 'page'))}</Text>
        <Text variant="secondary">{includedText((part) => report.parts.includes(part))}</Text>
      </Stack>
      <Row>
        <Button
          label={printer.action}
          spokenLabel={`${printer.action}: ${name}`}
          icon={Share}
          grow
          busy={isBusy}
          onPress={share}
        />
        <Button label={`Delete ${name}`} icon={Trash} iconOnly variant="neutral" onPress={remove} />
      </Row>
    </Card>
  );
}

export function EarlierReportsScreen({ navigation }: ScreenProps<'EarlierReports'>): ReactElement {
  const reports = useRead(readSavedReports);
  return (
    <Screen
      title="Earlier reports"
      subtitle="Kept on this device, as they were made"
      onBack={navigation.goBack}
      scroll={false}
    >
      {reports?.length === 0 ? (
        <EmptyState
          icon={FileText}
          title="No earlier reports"
          message="Each report that you share is kept here."
          action={{ label: 'Make one', onPress: () => navigation.popTo('Report') }}
        />
      ) : (
        <FlashList
          data={reports}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <SavedReportCard report={item} />}
        />
      )}
    </Screen>
  );
}
