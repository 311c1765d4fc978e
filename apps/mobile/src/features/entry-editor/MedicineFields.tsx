import { MEDICATION_CLASSES, type Dose, type EntryDraft, type MedicationClass } from '@pressure-log/core/entries';
import { suggestMedicineClass, suggestMedicines } from '@pressure-log/core/medicines';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Chip, FieldError, Text, TextField, WrapRow } from '../../ui';
import { useDraftError } from './use-draft-error';

const MAX_SUGGESTION_COUNT = 5;

export function MedicineFields({ index, ownMedicines }: { index: number; ownMedicines: readonly Dose[] }): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value: name, onChange: setName },
    fieldState: nameState,
    formState: { isSubmitted },
  } = useController<EntryDraft, `doses.${number}.name`>({ name: `doses.${index}.name` });
  const {
    field: { value: selectedClass, onChange: setClass },
    fieldState: classState,
  } = useController<EntryDraft, `doses.${number}.class`>({ name: `doses.${index}.class` });
  // A row starts incomplete, which is no error until the user tries to save.
  const nameError = useDraftError(isSubmitted || name !== '' ? nameState.error : undefined);
  const classError = useDraftError(isSubmitted ? classState.error : undefined);
  const [chosenClass, setChosenClass] = useState<MedicationClass | null>(null);
  const [isTyping, setIsTyping] = useState(false);
  const suggestions = isTyping ? suggestMedicines(name, ownMedicines).slice(0, MAX_SUGGESTION_COUNT) : [];

  function changeName(text: string): void {
    setName(text);
    // A class that was only suggested must not outlive its name: "Ibuprofen" can become "Ibuprofen + codeine".
    setClass(suggestMedicineClass(text, ownMedicines) ?? chosenClass);
    setIsTyping(text.trim() !== '');
  }

  function acceptSuggestion(suggestedName: string): void {
    changeName(suggestedName);
    setIsTyping(false);
    Keyboard.dismiss();
  }

  function chooseClass(medicationClass: MedicationClass): void {
    setChosenClass(medicationClass);
    setClass(medicationClass);
  }

  return (
    <>
      <TextField
        ref={ref}
        autoFocus={name === ''}
        autoCorrect={false}
        returnKeyType="done"
        label={t('entryEditor.medicineName')}
        placeholder={t('entryEditor.medicineNamePlaceholder')}
        error={nameError}
        value={name}
        onChangeText={changeName}
      />
      {suggestions.length > 0 && (
        <WrapRow role="group" aria-label={t('entryEditor.suggestions')}>
          {suggestions.map((medicine) => (
            <Chip key={medicine.name} label={medicine.name} onPress={() => acceptSuggestion(medicine.name)} />
          ))}
        </WrapRow>
      )}
      <Text variant="label">{t('entryEditor.medicineClass')}</Text>
      <WrapRow role="radiogroup" aria-label={t('entryEditor.medicineClass')}>
        {MEDICATION_CLASSES.map((medicationClass) => (
          <Chip
            key={medicationClass}
            role="radio"
            label={t(`vocabulary.medicationClasses.${medicationClass}`)}
            isSelected={medicationClass === selectedClass}
            onPress={() => chooseClass(medicationClass)}
          />
        ))}
      </WrapRow>
      <FieldError message={classError} />
      <Text variant="footnote" color="secondaryText">
        {t(`entryEditor.classHints.${selectedClass ?? 'none'}`)}
      </Text>
    </>
  );
}
