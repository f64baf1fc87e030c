export { ConditionFormScreen } from './ConditionFormScreen';
export { ConditionsScreen } from './ConditionsScreen';
