import Gauge from 'lucide-react-native/icons/gauge';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/context';
import { useStoredValue } from '../../services/hooks';
import { IS_BAROMETER_ON } from '../../storage/preferences';
import { SwitchRow, useReportWriteFailure } from '../../ui';

export function BarometerSettingsRow(): ReactNode {
  const { t } = useTranslation();
  const { barometer } = useServices().adapters;
  const [isOn, setIsOn] = useStoredValue(IS_BAROMETER_ON);
  const [isUnavailable, setIsUnavailable] = useState(false);
  const reportWriteFailure = useReportWriteFailure();

  async function updatePreference({ shouldBeOn }: { shouldBeOn: boolean }): Promise<void> {
    await setIsOn(shouldBeOn);
    if (!shouldBeOn) return;
    // A trial reading shows the permission prompt now instead of at the next log.
    const hasSample = (await barometer.readPressureTenths()) !== null;
    setIsUnavailable(!hasSample);
  }

  return (
    <SwitchRow
      icon={Gauge}
      title={t('settings.barometer')}
      subtitle={t(isOn && isUnavailable ? 'settings.barometerUnavailable' : 'settings.barometerHint')}
      isOn={isOn}
      onChange={(shouldBeOn) => reportWriteFailure(updatePreference({ shouldBeOn }))}
    />
  );
}
