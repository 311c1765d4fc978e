import { EMAIL_PROMPT_ENTRY_COUNT } from '@pressure-log/core/accounts';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useRootNavigation } from '../../navigation/routes';
import { useServices } from '../../services/context';
import { useEntries, useStoredValue } from '../../services/hooks';
import { defineFlag } from '../../storage/preferences';
import { Button, Card, spacing, Text, useReportWriteFailure } from '../../ui';

const IS_CARD_DISMISSED = defineFlag('isKeepLogsSafeCardDismissed');

export function KeepLogsSafeCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const reportWriteFailure = useReportWriteFailure();
  const { session } = useServices();
  const isLinked = useStore(session.state, (state) => state.email !== null);
  const consentGiven = useStore(session.state, (state) => state.consentGiven);
  const entryCount = useEntries().length;
  const [isDismissed, setIsDismissed] = useStoredValue(IS_CARD_DISMISSED);
  if (isDismissed || isLinked || entryCount < EMAIL_PROMPT_ENTRY_COUNT) return null;
  return (
    <Card testID="keep-logs-safe" icon={ShieldCheck} title={t('account.keepSafe.title')}>
      <Text color="secondaryText">
        {t(consentGiven ? 'account.keepSafe.message' : 'account.keepSafe.messageWithoutConsent')}
      </Text>
      <View style={styles.actions}>
        <Button
          variant="plain"
          label={t('account.keepSafe.dismiss')}
          onPress={() => reportWriteFailure(setIsDismissed(true))}
          style={styles.action}
        />
        <Button
          variant="secondary"
          label={t('account.keepSafe.action')}
          onPress={() => navigation.navigate('Account')}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
