import { MAX_DOSES_PER_ENTRY, type EntryDraft } from '@pressure-log/core/entries';
import { isSameMedicine, listMedicineShortcuts, listOwnMedicines } from '@pressure-log/core/medicines';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/context';
import { Button, Card, Chip, WrapRow } from '../../ui';
import { DoseRow } from './DoseRow';

export function MedicationCard(): ReactNode {
  const { t } = useTranslation();
  const { diary } = useServices();
  // Read once, so that a sync cannot reorder the chips under the user's thumb.
  const [ownMedicines] = useState(() => listOwnMedicines(diary.state.getState().entries));
  const { fields, append, remove } = useFieldArray<EntryDraft, 'doses'>({ name: 'doses' });
  const doses = useWatch<EntryDraft, 'doses'>({ name: 'doses' });
  const unusedMedicines = listMedicineShortcuts(ownMedicines).filter(
    (medicine) => !doses.some((dose) => isSameMedicine(dose, medicine)),
  );
  return (
    <Card title={t('entryEditor.fields.doses')}>
      {fields.map(({ id, ...dose }, index) => (
        <DoseRow key={id} index={index} initialDose={dose} ownMedicines={ownMedicines} onRemove={() => remove(index)} />
      ))}
      {fields.length < MAX_DOSES_PER_ENTRY && (
        <WrapRow>
          {unusedMedicines.map((dose) => (
            <Chip
              key={dose.name}
              label={dose.name}
              accessibilityHint={t('entryEditor.ownMedicineHint')}
              onPress={() => append(dose, { shouldFocus: false })}
            />
          ))}
          <Button
            variant="secondary"
            icon={Plus}
            label={t('entryEditor.addMedicine')}
            onPress={() => append({ name: '', class: null, count: 1 }, { shouldFocus: false })}
          />
        </WrapRow>
      )}
    </Card>
  );
}
