import { COMMON_SYMPTOMS, SYMPTOMS, WARNING_SYMPTOMS, type EntryDraft, type Symptom } from '@pressure-log/core/entries';
import { getWarningLevel } from '@pressure-log/core/warning-signs';
import intersection from 'lodash/intersection';
import xor from 'lodash/xor';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, Chip, WrapRow } from '../../ui';

/** Leaves room for the medicines on the first screenful. */
const COLLAPSED_SYMPTOM_COUNT = 7;

/** @param collapsedCount The number of symptoms that show before "More". A selected symptom always shows. */
function SymptomChips({
  symptoms,
  collapsedCount,
}: {
  symptoms: readonly Symptom[];
  collapsedCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController<EntryDraft, 'symptoms'>({ name: 'symptoms' }).field;
  const [isExpanded, setIsExpanded] = useState(value.some((symptom) => symptoms.indexOf(symptom) >= collapsedCount));
  const visibleSymptoms = isExpanded ? symptoms : symptoms.slice(0, collapsedCount);
  return (
    <WrapRow>
      {visibleSymptoms.map((symptom) => (
        <Chip
          key={symptom}
          label={t(`vocabulary.symptoms.${symptom}`)}
          isSelected={value.includes(symptom)}
          onPress={() => onChange(intersection(SYMPTOMS, xor(value, [symptom])))}
        />
      ))}
      {visibleSymptoms.length < symptoms.length && (
        <Button
          variant="plain"
          label={t('entryEditor.more')}
          aria-label={t('entryEditor.moreSymptoms')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </WrapRow>
  );
}

export function CommonSymptomsCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('entryEditor.symptoms')}>
      <SymptomChips symptoms={COMMON_SYMPTOMS} collapsedCount={COLLAPSED_SYMPTOM_COUNT} />
    </Card>
  );
}

export function WarningSymptomsCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('entryEditor.warningSymptoms')}>
      <SymptomChips symptoms={WARNING_SYMPTOMS} collapsedCount={WARNING_SYMPTOMS.length} />
    </Card>
  );
}

/** Belongs in the footer, where it is visible at any scroll position and even if saving fails. */
export function WarningNotice(): ReactNode {
  const { t } = useTranslation();
  const level = getWarningLevel(useWatch<EntryDraft, 'symptoms'>({ name: 'symptoms' }));
  if (level === 'none') return null;
  return (
    <Banner
      role="alert"
      testID={`editor-${level}`}
      icon={TriangleAlert}
      tone={level === 'emergency' ? 'danger' : 'caution'}
      message={t(`warning.editorNotice.${level}`)}
    />
  );
}
