export { EarlierReportsScreen } from './EarlierReportsScreen';
export { ReportChoicesScreen } from './ReportChoicesScreen';
export { ReportPreviewScreen } from './ReportPreviewScreen';
export { ReportScreen } from './ReportScreen';
