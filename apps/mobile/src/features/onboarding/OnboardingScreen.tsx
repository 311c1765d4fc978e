import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../services/hooks';
import { Banner, Button, ListSection, Screen, spacing, SwitchRow, Text } from '../../ui';
import { Introduction } from './Introduction';
import { useOnboarding } from './use-onboarding';

const NEXT_ROUTES = ['Import', 'Account'] as const;

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isLocating, submitChoices, skipDeviceLocation } = useOnboarding();
  const [hasConsent, setHasConsent] = useState(false);

  const footer = (
    <>
      <Text variant="caption" color="secondaryText" align="center" maxFontSizeMultiplier={1.4}>
        {t('onboarding.locationReason')}
      </Text>
      <Button
        testID="onboarding-continue"
        label={t(isLocating ? 'locations.device.locating' : 'onboarding.continue')}
        isBusy={isLocating}
        onPress={() => submitChoices({ hasConsent, nextRoute: null })}
      />
      {isLocating ? (
        <Button
          variant="plain"
          label={t(isOnline ? 'locations.chooseInstead' : 'locations.search.skip')}
          onPress={skipDeviceLocation}
        />
      ) : (
        <View style={styles.links}>
          {NEXT_ROUTES.map((nextRoute) => (
            <Button
              key={nextRoute}
              variant="plain"
              label={t(`onboarding.routes.${nextRoute}`)}
              onPress={() => submitChoices({ hasConsent, nextRoute })}
              style={styles.link}
            />
          ))}
        </View>
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      <Introduction />
      <ListSection>
        <SwitchRow
          testID="onboarding-consent"
          title={t('onboarding.consentTitle')}
          subtitle={t('onboarding.consentMessage')}
          isOn={hasConsent}
          disabled={isLocating}
          onChange={setHasConsent}
        />
      </ListSection>
      <Banner icon={Info} message={t('vocabulary.medicalNotice')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row' },
  link: { flex: 1, paddingHorizontal: spacing.xs },
});
