import History from 'lucide-react-native/icons/history';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';
import { rangeProblem } from '@/core/report';
import type { DateRange } from '@/core/time';
import { joinDetails } from '@/core/wording';
import { readReportSetup, readSavedReports } from '@/data/reports';
import { useToday } from '@/state/moment';
import { useRead } from '@/state/read';
import type { ScreenProps } from '@/state/routes';
import { Card } from '@/ui/Card';
import { useFormats } from '@/ui/formats';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { FirstPage } from './FirstPage';
import { PeriodPicker } from './PeriodPicker';
import { ShareButton } from './ShareButton';
import { useReport } from './use-report';
import { includedText } from './wording';

export function ReportScreen({ navigation }: ScreenProps<'Report'>): ReactElement {
  const formats = useFormats();
  const today = useToday();
  const setup = useRead(readReportSetup);
  const earlier = useRead(readSavedReports) ?? [];
  const [dates, setDates] = useState<DateRange | null>(null);
  const problem = dates && rangeProblem(dates, today);
  const report = useReport(problem ? null : dates);

  return (
    <Screen
      title="Report"
      subtitle={problem ? 'Check the dates' : setup && formats.range(dates ?? setup.range)}
      onBack={navigation.goBack}
      footer={<ShareButton dates={dates} disabled={problem !== null} />}
    >
      {setup && (
        <>
          <PeriodPicker setup={setup} dates={dates} onDatesChange={setDates} problem={problem} />
          <Card list>
            <ListRow
              icon={ListChecks}
              title="What to include"
              detail={joinDetails(
                setup.condition?.title,
                includedText((part) => !setup.leftOut.includes(part)),
              )}
              onPress={() => navigation.navigate('ReportChoices')}
            />
            {earlier.length > 0 && (
              <ListRow
                icon={History}
                title="Earlier reports"
                value={String(earlier.length)}
                onPress={() => navigation.navigate('EarlierReports')}
              />
            )}
          </Card>
          {report && !problem && (
            <FirstPage
              report={report}
              onPress={() => navigation.navigate('ReportPreview', dates ?? undefined)}
            />
          )}
        </>
      )}
    </Screen>
  );
}
