import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../navigation/routes';
import { IconButton, Screen, spacing, Text } from '../../ui';
import { LegalLinks } from './LegalLinks';

/** Keeps the close button outside the scrolling content, so that it is always visible. */
export function PaywallLayout({ footer, children }: { footer: ReactNode; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Screen isScrollable={false} footer={footer}>
      <View style={styles.header}>
        <Text role="heading" variant="title" style={styles.title}>
          {t('billing.title')}
        </Text>
        <IconButton testID="paywall-close" icon={X} label={t('common.close')} onPress={() => navigation.goBack()} />
      </View>
      <ScrollView testID="paywall" tabIndex={0} contentContainerStyle={styles.content}>
        {children}
        <LegalLinks />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingStart: spacing.lg },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
