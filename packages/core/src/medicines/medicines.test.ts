import { describe, expect, it } from 'vitest';
import { findMedicineClass, listMedicineShortcuts, listOwnMedicines, suggestMedicineClass, suggestMedicines } from '.';
import { MEDICINE_NAMES } from './catalog';

describe('findMedicineClass', () => {
  it.each([
    ['Ibuprofen 600mg', 'painkiller'],
    ['  IBUPROFEN 400 mg tablets ', 'painkiller'],
    ['Ibuprofene 600mg Compressa', 'painkiller'],
    ['Naproxen (mg)', 'painkiller'],
    ['Eletriptan 40mg Orale', 'triptan'],
    ['Zomig 2,5 mg nasal spray', 'triptan'],
    ['Co-codamol 30/500', 'combination'],
    ['Excedrin Migraine', 'combination'],
    ['Excedrin PM', 'painkiller'],
    ['カロナール錠２００', 'painkiller'],
    ['ﾛｷｿﾆﾝＳ', 'painkiller'],
    ['ロキソニンS プレミアム', 'combination'],
    ['バファリンルナJ', 'painkiller'],
    ['バファリンルナi', 'combination'],
    ['マクサルトRPD錠10mg', 'triptan'],
    ['Cafergot', 'ergot'],
    ['Tramadol 50mg', 'opioid'],
    ['Propranolol', 'other'],
  ])('classifies "%s" as %s', (name, expected) => {
    expect(findMedicineClass(name)).toBe(expected);
  });

  it.each([
    'Excedrin',
    'Tylenol',
    'Tylenol 3',
    'Nurofen',
    'Panadol 500mg',
    'Dolormin',
    'イブ',
    'ロキソニン',
    'バファリン',
  ])('does not classify the family name "%s"', (name) => expect(findMedicineClass(name)).toBeNull());

  it.each(['Advil Cold & Sinus', 'Ibuprofen 200mg + codeine', 'Aspirin 500mg/caffeine', 'Ibu', '600mg', ''])(
    'does not classify "%s" by a part of it',
    (name) => expect(findMedicineClass(name)).toBeNull(),
  );

  it('maps no two catalog names of different classes to one key', () => {
    for (const [expected, names] of Object.entries(MEDICINE_NAMES)) {
      expect(names.flat().filter((name) => findMedicineClass(name) !== expected)).toEqual([]);
    }
  });
});

describe('own medicines', () => {
  const latestDose = { name: 'Excedrin', class: 'combination', count: 2 };
  const otherDose = { name: 'Aspirin', class: 'other', count: 1 };

  it('keeps the latest dose of each medicine', () => {
    const entries = [{ doses: [latestDose] }, { doses: [otherDose, { name: 'EXCEDRIN', class: 'other', count: 1 }] }];
    expect(listOwnMedicines(entries)).toEqual([latestDose, otherDose]);
  });

  it('offers the headache medicine first, however many supplements were taken since', () => {
    const supplements = [...'ABCDEFG'].map((letter) => ({ ...otherDose, name: `Vitamin ${letter}` }));
    expect(listMedicineShortcuts([...supplements, latestDose])).toEqual([latestDose, ...supplements.slice(0, 5)]);
    expect(listMedicineShortcuts([otherDose, latestDose])).toEqual([latestDose, otherDose]);
  });

  it('prefers the class that the user chose to that of the catalog', () => {
    expect(suggestMedicineClass('aspirin', [otherDose])).toBe('other');
    expect(suggestMedicineClass('aspirin', [])).toBe('painkiller');
  });

  it('completes own names first, and hiragana input', () => {
    expect(suggestMedicines('exc', [latestDose])[0]).toEqual(latestDose);
    expect(suggestMedicines('かろ', [])).toEqual([{ name: 'カロナール', class: 'painkiller' }]);
  });
});
