export { countsInWeeks, WEEKS_PROMPT } from './dates';
export { currentPlans, likeliestProgram } from './matching';
export * from './proposals';
export { questionsAbout, USUAL_HOURS, type Asked, type Choice, type Question } from './questions';
export * from './read';
export type { Stage } from './sheet/exercises';
