import type { Dose, EntryFields, MedicationClass } from '../entries';
import { isAcuteDose } from '../medication';
import { findMedicineClass, foldMedicineName, searchMedicines, type Medicine } from './medicine-names';

const MAX_SHORTCUT_COUNT = 6;
const RESERVED_ACUTE_SHORTCUT_COUNT = 3;

export function isSameMedicine(first: Pick<Medicine, 'name'>, second: Pick<Medicine, 'name'>): boolean {
  return foldMedicineName(first.name) === foldMedicineName(second.name);
}

function removeDuplicates<T extends Medicine>(medicines: readonly T[], getKey: (name: string) => string): T[] {
  const seenKeys = new Set<string>();
  return medicines.filter(({ name }) => !seenKeys.has(getKey(name)) && seenKeys.add(getKey(name)));
}

/**
 * Returns the latest dose of each medicine in the diary, most recently taken first.
 *
 * @param entries Newest first.
 */
export function listOwnMedicines(entries: readonly Pick<EntryFields, 'doses'>[]): Dose[] {
  const doses = entries.flatMap((entry) => entry.doses);
  // Exact repeats are removed first, so that only a few of the thousands of names need folding.
  return removeDuplicates(removeDuplicates(doses, String), foldMedicineName);
}

/**
 * Returns the medicines that the editor offers for one tap. The latest acute ones come first, because daily
 * preventives and supplements are always more recent and would displace them.
 */
export function listMedicineShortcuts(ownMedicines: readonly Dose[]): Dose[] {
  const acuteMedicines = ownMedicines.filter(isAcuteDose).slice(0, RESERVED_ACUTE_SHORTCUT_COUNT);
  return [...new Set([...acuteMedicines, ...ownMedicines])].slice(0, MAX_SHORTCUT_COUNT);
}

/** The class that the user last gave this name takes precedence over the catalog. */
export function suggestMedicineClass(name: string, ownMedicines: readonly Medicine[]): MedicationClass | null {
  return ownMedicines.find((medicine) => isSameMedicine(medicine, { name }))?.class ?? findMedicineClass(name);
}

/** Returns the completions of `query`: the user's own medicines, then those of the catalog. */
export function suggestMedicines(query: string, ownMedicines: readonly Medicine[]): Medicine[] {
  const foldedQuery = foldMedicineName(query);
  const ownMatches = ownMedicines.filter(({ name }) => foldMedicineName(name).includes(foldedQuery));
  return removeDuplicates([...ownMatches, ...searchMedicines(query)], foldMedicineName).filter(
    ({ name }) => name !== query.trim(),
  );
}
