export type { HealthExport } from './apple-health/read-export';
export { quoted } from './diary/cells';
export { columnName, sampleCells } from './diary/columns';
export { DIARY_FIELDS, fieldName, type DiaryField } from './diary/headings';
export { changesFrom, type DayChange, type DiaryEntry } from './diary/merge';
export { readDiary, type Diary, type DiaryChoices } from './diary/read-diary';
export type { DiaryTable } from './diary/table';
export type { Problem } from './problem';
export { readImportFile, type FileToImport, type ImportFile } from './read-file';
