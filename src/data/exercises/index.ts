export * from './adherence';
export { readEarlierExerciseNames, readExercisePlan, readExercisePlans } from './plans';
export {
  addExercise,
  cancelExerciseEnd,
  countLoggedSessions,
  deleteExercise,
  describeExercise,
  endExerciseFrom,
  removeExerciseVersion,
  swapExercises,
  updateExerciseFrom,
} from './prescribing';
export * from './programs';
export * from './sessions';
