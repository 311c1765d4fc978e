import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../ui';
import { useHealthDataPreference } from './use-health-data';

export function HealthDataSettingsRow(): ReactNode {
  const { t } = useTranslation();
  const [isOn, setIsOn] = useHealthDataPreference();
  return (
    <SwitchRow
      icon={HeartPulse}
      title={t('monthlyReview.health.title')}
      subtitle={t('monthlyReview.health.hint')}
      isOn={isOn}
      onChange={setIsOn}
    />
  );
}
