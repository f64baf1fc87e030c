export { HealthSettingsScreen } from './HealthSettingsScreen';
