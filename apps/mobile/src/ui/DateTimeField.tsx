import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { DatePickerProps, TimePickerProps } from '../interfaces/date-time-picker';
import { useServices } from '../services/context';
import { Text } from './Text';
import { FieldError } from './TextField';
import { spacing } from './theme';
import { useFontScale } from './use-font-scale';

const MIN_WIDTH = 140;
/** The content of a card on a 320-point screen. */
const MAX_SCALED_MIN_WIDTH = 256;

interface FieldProps {
  label: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

function PickerField({ label, error, style, children }: FieldProps & { children: ReactNode }): ReactNode {
  const minWidth = Math.min(MIN_WIDTH * useFontScale(), MAX_SCALED_MIN_WIDTH);
  return (
    <View style={[styles.field, style, { minWidth }]}>
      <Text variant="label">{label}</Text>
      {children}
      <FieldError message={error} />
    </View>
  );
}

export function DateField({ error, style, ...props }: FieldProps & DatePickerProps): ReactNode {
  const { DatePicker } = useServices().adapters.dateTimePicker;
  return (
    <PickerField label={props.label} error={error} style={style}>
      <DatePicker {...props} />
    </PickerField>
  );
}

export function TimeField({ error, style, ...props }: FieldProps & TimePickerProps): ReactNode {
  const { TimePicker } = useServices().adapters.dateTimePicker;
  return (
    <PickerField label={props.label} error={error} style={style}>
      <TimePicker {...props} />
    </PickerField>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
