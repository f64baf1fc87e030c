export { DayScreen } from './DayScreen';
export { TodayScreen } from './TodayScreen';
