export * from './facts';
export * from './presses';
export { reminderPreferences } from './settings';
