import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, spacing, useTheme } from './theme';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills the space of content that is empty, offline or failed. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: colors.accentFill }]}>
        <Icon icon={icon} color="accent" size={28} />
      </View>
      <Text role="heading" variant="headline" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

export function LoadingState({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View role="status" style={styles.container}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text variant="footnote" color="secondaryText" align="center">
        {message ?? t('common.loading')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
  iconCircle: { padding: spacing.lg, borderRadius: radius.round },
});
