export { ExerciseScreen } from './exercise/ExerciseScreen';
export { ExerciseUpdateScreen } from './exercise/ExerciseUpdateScreen';
export { GuidedSessionScreen } from './guided/GuidedSessionScreen';
export { SessionLogScreen } from './log/SessionLogScreen';
export { PasteProgramScreen } from './paste/PasteProgramScreen';
export { ProgramFormScreen } from './program/ProgramFormScreen';
export { ProgramScreen } from './program/ProgramScreen';
export { ProgramsScreen } from './program/ProgramsScreen';
