export { HealthPermissionCard } from './HealthPermissionCard';
export { HealthSettingsRow } from './HealthSettingsRow';
export { HealthTiles } from './HealthTiles';
export { startHealth } from './refresh';
export { healthRoutes } from './routes';
