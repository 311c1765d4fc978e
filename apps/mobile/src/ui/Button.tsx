import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, spacing, useTheme, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';
import { useFontScale } from './use-font-scale';

const VARIANT_COLORS = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'accent', background: 'accentFill' },
  plain: { foreground: 'accent', background: null },
  destructive: { foreground: 'danger', background: 'dangerFill' },
} as const;

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      {...props}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon icon={icon} color={foreground} />
      )}
      <Text variant="label" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  icon: LucideIcon;
  /** Spoken by screen readers. */
  label: string;
  color?: ColorName;
}

export function IconButton({ icon, label, color = 'accent', style, ...props }: IconButtonProps): ReactNode {
  const size = Math.min(22 * useFontScale(), 32);
  return (
    <Touchable {...props} aria-label={label} style={[styles.iconButton, style]}>
      <Icon icon={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
  iconButton: { alignItems: 'center' },
});
