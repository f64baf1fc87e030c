export { DeleteAllScreen } from './DeleteAllScreen';
export { SyncSettingsScreen } from './SyncSettingsScreen';
