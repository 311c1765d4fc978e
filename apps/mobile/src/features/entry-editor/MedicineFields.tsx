import { MEDICATION_CLASSES, type Dose, type EntryDraft, type MedicationClass } from '@pressure-log/core/entries';
import { suggestMedicineClass, suggestMedicines } from '@pressure-log/core/medicines';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Chip, FieldError, radius, spacing, Text, TextField, Touchable, useTheme, WrapRow } from '../../ui';
import { useDraftError } from './use-draft-error';

const MAX_SUGGESTION_COUNT = 5;

export function MedicineFields({ index, ownMedicines }: { index: number; ownMedicines: readonly Dose[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const {
    field: { ref, value: name, onChange: setName },
    fieldState: { error: nameIssue },
    formState: { isSubmitted },
  } = useController<EntryDraft, `doses.${number}.name`>({ name: `doses.${index}.name` });
  const {
    field: { value: selectedClass, onChange: setClass },
    fieldState: { error: classIssue },
  } = useController<EntryDraft, `doses.${number}.class`>({ name: `doses.${index}.class` });
  // A row starts incomplete, which is no error until the user tries to save.
  const nameError = useDraftError(isSubmitted || name !== '' ? nameIssue : undefined);
  const classError = useDraftError(isSubmitted ? classIssue : undefined);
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
        <View
          role="group"
          aria-label={t('entryEditor.suggestions')}
          style={[styles.suggestions, { backgroundColor: colors.background }]}
        >
          {suggestions.map((medicine) => (
            <Touchable key={medicine.name} onPress={() => acceptSuggestion(medicine.name)} style={styles.suggestion}>
              <Text variant="label" color="accent" style={styles.suggestedName}>
                {medicine.name}
              </Text>
              <Text variant="caption" color="secondaryText">
                {t(`vocabulary.medicationClasses.${medicine.class}`)}
              </Text>
            </Touchable>
          ))}
        </View>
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

const styles = StyleSheet.create({
  suggestions: { borderRadius: radius.control },
  suggestion: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.md },
  suggestedName: { flex: 1 },
});
