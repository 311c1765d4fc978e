import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../services/context';
import { Icon, radius, spacing, Text, Touchable, useTheme, useToast } from '../../ui';
import { useNotificationPermission } from './use-notification-permission';

export function NotificationsDeniedBanner(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const showToast = useToast();
  const { notifications } = useServices().adapters;
  if (useNotificationPermission() !== false) return null;

  function openSettings(): void {
    notifications.openSettings().catch(() => showToast({ message: t('alerts.denied.openManually') }));
  }

  return (
    <Touchable
      testID="notifications-denied"
      accessibilityHint={t('alerts.denied.hint')}
      onPress={openSettings}
      style={[styles.banner, { backgroundColor: colors.cautionFill }]}
    >
      <Icon icon={BellOff} color="caution" />
      <Text variant="footnote" style={styles.message}>
        {t('alerts.denied.message')}
      </Text>
      <Text variant="label" color="caution" style={styles.action}>
        {t('alerts.denied.action')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  message: { flex: 1 },
  action: { maxWidth: '40%' },
});
