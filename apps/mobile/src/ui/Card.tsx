import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, spacing, useTheme } from './theme';

interface CardProps extends ViewProps {
  title?: string;
  icon?: LucideIcon;
}

export function Card({ title, icon, children, style, ...props }: CardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View {...props} style={[styles.card, { backgroundColor: colors.surface }, style]}>
      {title !== undefined && (
        <View style={styles.titleRow}>
          {icon && <Icon icon={icon} color="accent" />}
          <Text role="heading" variant="headline" style={styles.title}>
            {title}
          </Text>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.card },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
