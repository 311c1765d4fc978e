import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { spacing, useTheme } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  /** Omit it for a chip that performs an action. */
  isSelected?: boolean;
}

export function Chip({ label, isSelected, ...props }: ChipProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      {...props}
      style={[styles.chip, { backgroundColor: isSelected ? colors.accent : colors.fill }]}
    >
      {isSelected && <Icon icon={Check} color="onAccent" size={16} />}
      <Text variant="footnote" color={isSelected ? 'onAccent' : 'text'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A row that wraps, for chips, badges and buttons. */
export function WrapRow({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[styles.wrapRow, style]} />;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: 24,
  },
  label: { flexShrink: 1, minWidth: 0, fontWeight: '500' },
  wrapRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
