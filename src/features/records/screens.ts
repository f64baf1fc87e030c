export { QuestionsScreen } from './QuestionsScreen';
export { RecordFormScreen } from './RecordFormScreen';
export { RecordScreen } from './RecordScreen';
export { RecordsScreen } from './RecordsScreen';
