export { ConditionsSettingsRow } from './ConditionsSettingsRow';
export { conditionsRoutes } from './routes';
