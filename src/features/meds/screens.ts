export { DoseHistoryScreen } from './DoseHistoryScreen';
export { DoseScreen } from './DoseScreen';
export { MedicationFormScreen } from './form/MedicationFormScreen';
export { MedicationPauseScreen } from './medication/MedicationPauseScreen';
export { MedicationScreen } from './medication/MedicationScreen';
export { MedicationSupplyScreen } from './medication/MedicationSupplyScreen';
export { MedsScreen } from './MedsScreen';
