export { NoteSearchScreen } from './NoteSearchScreen';
export { TrendsScreen } from './TrendsScreen';
