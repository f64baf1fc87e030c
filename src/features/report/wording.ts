import { PART_NAMES, REPORT_PARTS, type ReportPart } from '@/core/report';
import { listInWords } from '@/core/wording';

/** "Everything except private notes" */
export function includedText(includes: (part: ReportPart) => boolean): string {
  const omitted = REPORT_PARTS.filter((part) => !includes(part)).map((part) => PART_NAMES[part]);
  return omitted.length === 0 ? 'Everything, private notes too' : `Everything except ${listInWords(omitted)}`;
}
