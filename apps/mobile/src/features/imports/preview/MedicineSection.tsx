import { MEDICATION_CLASSES, type MedicationClass } from '@pressure-log/core/entries';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, DialogList, ListRow, ListSection, RadioRow } from '../../../ui';
import { usePagination } from './use-pagination';

interface MedicineSectionProps {
  suggestedClasses: ReadonlyMap<string, MedicationClass | null>;
  chosenClasses: ReadonlyMap<string, MedicationClass>;
  onChange: (chosenClasses: ReadonlyMap<string, MedicationClass>) => void;
}

export function MedicineSection({ suggestedClasses, chosenClasses, onChange }: MedicineSectionProps): ReactNode {
  const { t } = useTranslation();
  const [editedName, setEditedName] = useState<string | null>(null);
  const { visibleItems, moreButton } = usePagination(
    [...suggestedClasses.keys()].filter((name) => suggestedClasses.get(name) === null),
  );

  function selectClass(name: string, medicationClass: MedicationClass): void {
    onChange(new Map(chosenClasses).set(name, medicationClass));
    setEditedName(null);
  }

  if (visibleItems.length === 0) return null;
  return (
    <>
      <ListSection title={t('dataImport.medicines.title')} footer={t('dataImport.medicines.hint')}>
        {visibleItems.map((name) => {
          const chosenClass = chosenClasses.get(name);
          const subtitle = chosenClass
            ? t(`vocabulary.medicationClasses.${chosenClass}`)
            : t('dataImport.medicines.choose');
          return <ListRow key={name} title={name} subtitle={subtitle} onPress={() => setEditedName(name)} />;
        })}
        {moreButton}
      </ListSection>
      {editedName !== null && (
        <Dialog title={editedName} onClose={() => setEditedName(null)}>
          <DialogList role="radiogroup">
            {MEDICATION_CLASSES.map((option) => (
              <RadioRow
                key={option}
                title={t(`vocabulary.medicationClasses.${option}`)}
                subtitle={t(`entryEditor.classHints.${option}`)}
                isSelected={option === chosenClasses.get(editedName)}
                onSelect={() => selectClass(editedName, option)}
              />
            ))}
          </DialogList>
          <Button variant="plain" label={t('common.cancel')} onPress={() => setEditedName(null)} />
        </Dialog>
      )}
    </>
  );
}
