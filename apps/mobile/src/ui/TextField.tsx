import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { MAX_FONT_SCALE, MIN_TOUCH_TARGET, radius, spacing, typography, useTheme } from './theme';
import { useAnnouncement } from './use-announcement';
import { useFontScale } from './use-font-scale';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <View role="alert" style={styles.error}>
      <Icon icon={CircleAlert} color="danger" size={18} />
      <Text variant="footnote" color="danger" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, style, ...props }: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const borderColor = error === undefined ? colors.outline : colors.danger;
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent}
        {...props}
        style={[
          styles.input,
          props.multiline && [styles.multiline, { minHeight: 2 * MIN_TOUCH_TARGET * fontScale }],
          { color: colors.text, backgroundColor: colors.surface, borderColor },
          style,
        ]}
      />
      <FieldError message={error} />
      {hint !== undefined && (
        <Text variant="footnote" color="secondaryText">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    minHeight: MIN_TOUCH_TARGET,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radius.control,
    fontSize: typography.body.fontSize,
  },
  multiline: { textAlignVertical: 'top' },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorText: { flex: 1 },
});
