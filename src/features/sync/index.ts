export { useIsSyncOn } from './facts';
export { RivalValue } from './RivalValue';
export { syncRoutes } from './routes';
export { startSync } from './start';
export { SyncNotice } from './SyncNotice';
export { SyncQuestionBanner } from './SyncQuestionBanner';
export { SyncSettingsRow } from './SyncSettingsRow';
