import type { ActivityMatch } from '@pressure-log/core/imports';
import xor from 'lodash/xor';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListSection, SwitchRow } from '../../../ui';

interface ActivitySectionProps {
  matches: ReadonlyMap<string, ActivityMatch>;
  confirmedLabels: ReadonlySet<string>;
  onChange: (confirmedLabels: ReadonlySet<string>) => void;
}

export function ActivitySection({ matches, confirmedLabels, onChange }: ActivitySectionProps): ReactNode {
  const { t } = useTranslation();
  if (matches.size === 0) return null;
  return (
    <ListSection title={t('dataImport.activities.title')} footer={t('dataImport.activities.hint')}>
      {[...matches].map(([label, { symptom, dose }]) => (
        <SwitchRow
          key={label}
          title={label}
          subtitle={
            dose === undefined
              ? t('dataImport.activities.symptom', { name: t(`vocabulary.symptoms.${symptom}`) })
              : t('dataImport.activities.dose', { name: t(`vocabulary.medicationClasses.${dose.class}`) })
          }
          isOn={confirmedLabels.has(label)}
          onChange={() => onChange(new Set(xor([...confirmedLabels], [label])))}
        />
      ))}
    </ListSection>
  );
}
