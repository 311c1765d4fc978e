export { findMedicineClass, foldMedicineName } from './medicine-names';
export * from './own-medicines';
