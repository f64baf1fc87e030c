export { BackupScreen } from './BackupScreen';
export { RestoreScreen } from './RestoreScreen';
