import { useMemo } from 'react';
import type { ReportDocument } from '@/core/report';
import { writeReport } from '@/core/report/report';
import type { DateRange } from '@/core/time';
import { readReportContent } from '@/data/reports';
import { useSteadyRead } from '@/state/read';
import { useFormats } from '@/ui/formats';

/** The report for these dates, or without any for the remembered period. */
export function useReport(dates: DateRange | null): ReportDocument | undefined {
  const content = useSteadyRead(readReportContent, dates);
  const formats = useFormats();
  return useMemo(() => content && writeReport(content, formats), [content, formats]);
}
