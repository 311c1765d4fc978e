import { findEmergencyNumber, listWarningSigns } from '@pressure-log/core/warning-signs';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { useEntries, useTimeZone } from '../../services/hooks';
import { Button, Card, FieldError, Icon, radius, Screen, spacing, Text, useTheme } from '../../ui';

export function WarningScreen({ route, navigation }: ScreenProps<'Warning'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const entries = useEntries();
  // Read once: a sync must not remove the reasons while the user is showing them to someone.
  const [signs] = useState(() =>
    listWarningSigns(entries.find(({ id }) => id === route.params.entryId)?.symptoms ?? []),
  );
  const [hasCallFailed, setHasCallFailed] = useState(false);
  const phoneNumber = findEmergencyNumber(useTimeZone());

  const footer = (
    <>
      <FieldError message={hasCallFailed ? t('warning.callFailed', { phoneNumber }) : undefined} />
      {phoneNumber !== null && (
        <Button
          icon={Phone}
          label={t('warning.call', { phoneNumber })}
          onPress={() => void Linking.openURL(`tel:${phoneNumber}`).catch(() => setHasCallFailed(true))}
          style={{ backgroundColor: colors.danger }}
        />
      )}
      <Button variant="plain" label={t('warning.dismiss')} onPress={() => navigation.goBack()} />
    </>
  );

  return (
    <Screen footer={footer}>
      <View testID="warning-screen" role="alert" style={styles.header}>
        <View style={[styles.iconCircle, { backgroundColor: colors.dangerFill }]}>
          <Icon icon={Siren} color="danger" size={32} />
        </View>
        <Text role="heading" variant="largeTitle">
          {t('warning.title')}
        </Text>
        <Text>{t('warning.advice')}</Text>
      </View>
      <Card title={t('warning.reasonsTitle')}>
        {signs.map((sign) => (
          <View key={sign} style={styles.reason}>
            <Icon icon={TriangleAlert} color="danger" />
            <Text style={styles.reasonText}>{t(`warning.signs.${sign}`)}</Text>
          </View>
        ))}
      </Card>
      <Card title={t('warning.pastTitle')}>
        <Text>{t('warning.pastAdvice')}</Text>
      </Card>
      <Text variant="footnote" color="secondaryText">
        {t('warning.disclaimer')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.xl },
  iconCircle: { alignSelf: 'flex-start', padding: spacing.lg, borderRadius: radius.round },
  reason: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  reasonText: { flex: 1 },
});
