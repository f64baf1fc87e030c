export { readExerciseAdherence } from './adherence';
export * from './guided';
export { readEarlierExerciseNames, readExercisePlan, readExercisePlans } from './plans';
export {
  addExercise,
  addExerciseFrom,
  cancelExerciseEnd,
  correctExerciseVersion,
  countLoggedSessions,
  deleteExercise,
  describeExercise,
  endExerciseFrom,
  removeExerciseVersion,
  swapExercises,
  updateExerciseFrom,
} from './prescribing';
export * from './overview';
export * from './pasting';
export * from './programs';
export * from './sessions';
