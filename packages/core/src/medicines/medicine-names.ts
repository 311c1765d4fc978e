import { MEDICATION_CLASSES, type Dose, type MedicationClass } from '../entries';
import { MEDICINE_NAMES } from './catalog';

export type Medicine = Pick<Dose, 'name' | 'class'>;

const STRENGTH_PATTERN = /\d+(?:[.,]\d+)?\s*(?:(?:mg|mcg|μg|g|ml)\b|%)?|\b(?:mg|mcg|ml)\b/g;
const DOSAGE_FORM_PATTERN =
  /\b(?:tablets?|tabs?|capsules?|caplets?|pills?|orale?|nasale?|spray|injection|suppository|odt|compress[ae]|tabletten?)\b|(?:od|rm|rpd|配合)?錠|カプセル|細粒|顆粒|点鼻液/g;
const SEPARATOR_PATTERN = /[\s()[\].,/+&・®-]/g;
const HIRAGANA_PATTERN = /[ぁ-ゖ]/g;
const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

/** Removes differences of character width, letter case and kana script. */
export function foldMedicineName(name: string): string {
  return name
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(HIRAGANA_PATTERN, (kana) => String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET));
}

/** Removes the strength and dosage form. Any other word stays, because it can denote another ingredient. */
function getProductKey(name: string): string {
  return foldMedicineName(name)
    .replace(STRENGTH_PATTERN, ' ')
    .replace(DOSAGE_FORM_PATTERN, '')
    .replace(SEPARATOR_PATTERN, '');
}

const MEDICINES_BY_KEY = new Map(
  MEDICATION_CLASSES.flatMap((medicationClass) =>
    MEDICINE_NAMES[medicationClass]
      .flat()
      .map((name): [string, Medicine] => [getProductKey(name), { name, class: medicationClass }]),
  ),
);

/**
 * Matches a complete name, never a brand prefix. A strength or dosage form is ignored, as in "Ibuprofen 600mg".
 * Returns null for an unknown name and for a bare family name such as "Excedrin": the user must then be asked.
 */
export function findMedicineClass(name: string): MedicationClass | null {
  return MEDICINES_BY_KEY.get(getProductKey(name))?.class ?? null;
}

/** Returns the catalog medicines whose name starts with `query`, for completion while typing. */
export function searchMedicines(query: string): Medicine[] {
  const queryKey = getProductKey(query);
  if (queryKey === '') return [];
  return [...MEDICINES_BY_KEY].filter(([key]) => key.startsWith(queryKey)).map(([, medicine]) => medicine);
}
