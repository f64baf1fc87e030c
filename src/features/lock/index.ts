export { LockGate } from './LockGate';
export { LockSettingsRow } from './LockSettingsRow';
