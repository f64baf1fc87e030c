export { BodyMapScreen } from './BodyMapScreen';
export { CheckInScreen } from './CheckInScreen';
