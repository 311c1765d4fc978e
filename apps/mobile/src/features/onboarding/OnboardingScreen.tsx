import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/context';
import { IS_ONBOARDED } from '../../storage/preferences';
import { Banner, Button, ListSection, Screen, SwitchRow, Text, useReportWriteFailure } from '../../ui';
import { followDevice } from '../locations';

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const reportWriteFailure = useReportWriteFailure();
  const [hasConsent, setHasConsent] = useState(false);

  async function completeOnboarding(): Promise<void> {
    await services.session.setConsent(hasConsent);
    await followDevice(services);
    await services.preferences.setValue(IS_ONBOARDED, true);
  }

  return (
    <Screen
      footer={
        <Button
          testID="onboarding-continue"
          label={t('onboarding.continue')}
          onPress={() => reportWriteFailure(completeOnboarding())}
        />
      }
    >
      <Text role="heading" variant="largeTitle">
        {t('common.appName')}
      </Text>
      <ListSection>
        <SwitchRow
          testID="onboarding-consent"
          title={t('onboarding.consentTitle')}
          isOn={hasConsent}
          onChange={setHasConsent}
        />
      </ListSection>
      <Banner icon={Info} message={t('vocabulary.medicalNotice')} />
    </Screen>
  );
}
