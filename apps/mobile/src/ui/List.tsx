import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, spacing, useTheme } from './theme';
import { Touchable } from './Touchable';

interface ListSectionProps extends Pick<ViewProps, 'role' | 'children'> {
  title?: string;
  footer?: string;
}

/** A group of rows with separators between its direct children. */
export function ListSection({ title, footer, role, children }: ListSectionProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text role="heading" variant="label" color="secondaryText" style={styles.sectionText}>
          {title}
        </Text>
      )}
      <View role={role} aria-label={role && title} style={[styles.rows, { backgroundColor: colors.surface }]}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <View style={[styles.separator, { backgroundColor: colors.separator }]} />}
              {row}
            </Fragment>
          ))}
      </View>
      {footer !== undefined && (
        <Text variant="footnote" color="secondaryText" style={styles.sectionText}>
          {footer}
        </Text>
      )}
    </View>
  );
}

interface RowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  disabled?: boolean;
  testID?: string;
}

function RowLabel({ title, subtitle, icon, isDestructive }: RowProps): ReactNode {
  return (
    <>
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <View style={styles.label}>
        <Text color={isDestructive ? 'danger' : 'text'}>{title}</Text>
        {subtitle !== undefined && (
          <Text variant="footnote" color="secondaryText">
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );
}

interface ListRowProps extends RowProps {
  /** A value or badge at the end of the row. It must not be a control if the row has `onPress`. */
  accessory?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ accessory, onPress, disabled, testID, ...labelProps }: ListRowProps): ReactNode {
  const Container = onPress ? Touchable : View;
  return (
    <Container testID={testID} style={styles.row} {...(onPress && { onPress, disabled })}>
      <RowLabel {...labelProps} />
      {accessory}
      {onPress && !labelProps.isDestructive && <Icon icon={ChevronRight} color="outline" />}
    </Container>
  );
}

/** The whole row is the switch, which makes it one large target and one screen-reader element. */
export function SwitchRow({
  isOn,
  onChange,
  disabled,
  testID,
  ...labelProps
}: RowProps & { isOn: boolean; onChange: (isOn: boolean) => void }): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      disabled={disabled}
      testID={testID}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowLabel {...labelProps} />
      <View
        style={[
          styles.track,
          isOn
            ? { backgroundColor: colors.accent, borderColor: colors.accent, alignItems: 'flex-end' }
            : { backgroundColor: colors.fill, borderColor: colors.outline },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: isOn ? colors.onAccent : colors.outline }]} />
      </View>
    </Touchable>
  );
}

/** Belongs in a `ListSection` with the role `radiogroup`. */
export function RadioRow({
  isSelected,
  onSelect,
  disabled,
  testID,
  ...labelProps
}: RowProps & { isSelected: boolean; onSelect: () => void }): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      testID={testID}
      onPress={onSelect}
      style={styles.row}
    >
      <RowLabel {...labelProps} />
      <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'accent' : 'outline'} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  sectionText: { paddingHorizontal: spacing.lg },
  rows: { borderRadius: radius.card, overflow: 'hidden' },
  separator: { height: StyleSheet.hairlineWidth, marginStart: spacing.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  label: { flex: 1, gap: 2 },
  track: { width: 50, padding: 3, borderWidth: 1, borderRadius: radius.round },
  thumb: { width: 22, height: 22, borderRadius: radius.round },
});
