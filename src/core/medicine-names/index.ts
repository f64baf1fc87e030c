export { bundledMedNames, describeSuggestion, type MedSuggestion } from './source';
