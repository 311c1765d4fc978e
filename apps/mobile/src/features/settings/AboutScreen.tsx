import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Card, ListRow, ListSection, Screen, Text, useToast } from '../../ui';

const PRIVACY_TOPICS = ['logs', 'deviceOnly', 'location', 'advertising', 'deletion'] as const;

const CREDITS = [
  { source: 'noaa', url: 'https://www.noaa.gov' },
  { source: 'ecmwf', url: 'https://www.ecmwf.int' },
  { source: 'geoNames', url: 'https://www.geonames.org' },
  { source: 'licence', url: 'https://creativecommons.org/licenses/by/4.0/' },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();

  function openUrl(url: string): void {
    Linking.openURL(url).catch(() => showToast({ message: t('settings.linkFailed', { url }) }));
  }

  return (
    <Screen>
      <Card icon={Stethoscope} title={t('settings.medicalNoticeTitle')}>
        <Text>{t('vocabulary.medicalNotice')}</Text>
      </Card>
      <Card icon={ShieldCheck} title={t('settings.privacyTitle')}>
        {PRIVACY_TOPICS.map((topic) => (
          <View key={topic}>
            <Text variant="label">{t(`settings.privacy.${topic}.title`)}</Text>
            <Text variant="footnote" color="secondaryText">
              {t(`settings.privacy.${topic}.message`)}
            </Text>
          </View>
        ))}
      </Card>
      <ListSection title={t('settings.creditsTitle')}>
        {CREDITS.map(({ source, url }) => (
          <ListRow
            key={source}
            title={t(`settings.credits.${source}.title`)}
            subtitle={t(`settings.credits.${source}.message`)}
            onPress={() => openUrl(url)}
          />
        ))}
      </ListSection>
    </Screen>
  );
}
