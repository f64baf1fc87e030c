export { BackupSettingsRow, BackupSuggestion } from './BackupStatus';
export { useOpenBackup } from './handed-file';
export { backupRoutes } from './routes';
