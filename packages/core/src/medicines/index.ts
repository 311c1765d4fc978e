export { findMedicineClass } from './medicine-names';
export * from './own-medicines';
