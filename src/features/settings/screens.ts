export { PrivacyScreen } from './PrivacyScreen';
export { SettingsScreen } from './SettingsScreen';
