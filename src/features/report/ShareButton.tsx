import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { writeReport } from '@/core/report/report';
import type { DateRange } from '@/core/time';
import { keepReport, readReportContent } from '@/data/reports';
import { printer } from '@/platform/print';
import { useAttempt } from '@/state/save';
import { useServices } from '@/state/services';
import { Button } from '@/ui/Button';
import { useFormats } from '@/ui/formats';

export function ShareButton({
  dates,
  disabled,
}: {
  dates: DateRange | null;
  disabled?: boolean;
}): ReactElement {
  const services = useServices();
  const formats = useFormats();
  const attempt = useAttempt();
  const [isBusy, setBusy] = useState(false);

  const share = async (): Promise<void> => {
    setBusy(true);
    await attempt('The report was not shared.', async () => {
      // Read afresh: the preview may still show a part that was switched off a moment ago.
      const report = writeReport(await services.store.read((db) => readReportContent(db, dates)), formats);
      const rendered = await printer.render(report);
      await keepReport(services, report, rendered);
      await printer.handOver(report.title, rendered);
    });
    setBusy(false);
  };

  return <Button label={printer.action} icon={Share} busy={isBusy} disabled={disabled} onPress={share} />;
}
