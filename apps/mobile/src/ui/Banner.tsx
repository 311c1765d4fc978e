import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, spacing, TONE_COLORS, useTheme, type Tone } from './theme';
import { useAnnouncement } from './use-announcement';

interface BannerProps extends Omit<ViewProps, 'style'> {
  icon: LucideIcon;
  message: string;
  title?: string;
  tone?: Tone;
}

/** An inline notice. Its children, such as buttons, appear below the message. */
export function Banner({ icon, message, title, tone = 'neutral', children, ...props }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  useAnnouncement(props.role === 'alert' ? message : undefined);
  return (
    <View {...props} style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} />
      <View style={styles.content}>
        {title !== undefined && <Text variant="label">{title}</Text>}
        <Text variant="footnote">{message}</Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: spacing.md, padding: spacing.md, borderRadius: radius.control },
  content: { flex: 1, gap: spacing.xs },
});
