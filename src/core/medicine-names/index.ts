export { bundledMedNames, describeSuggestion, type MedNameSource, type MedSuggestion } from './source';
