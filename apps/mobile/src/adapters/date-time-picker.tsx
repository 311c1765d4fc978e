/** The native pickers work on instants. They run in UTC here, so that no offset or DST gap alters a wall-clock value. */
import { applyUtcOffset, type LocalDate, type LocalDateTime } from '@pressure-log/core/time';
import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import { useFormatter } from '../i18n/use-formatter';
import type { DatePickerProps, DateTimePicker, TimePickerProps } from '../interfaces/date-time-picker';
import { Button, MIN_TOUCH_TARGET, useTheme } from '../ui';

interface NativePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  formattedValue: string;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: LocalDateTime) => void;
  testID?: string;
}

function NativePicker({ label, formattedValue, onChange, testID, ...props }: NativePickerProps): ReactNode {
  const { colors, isDark } = useTheme();
  const options = {
    ...props,
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, date: Date) => onChange(applyUtcOffset(date.getTime(), 0)),
  };
  if (Platform.OS === 'android') {
    return (
      <Button
        testID={testID}
        variant="secondary"
        label={formattedValue}
        aria-label={`${label}, ${formattedValue}`}
        onPress={() => DateTimePickerAndroid.open({ ...options, is24Hour: uses24HourClock() })}
      />
    );
  }
  return (
    <NativeDateTimePicker
      {...options}
      testID={testID}
      accessibilityLabel={label}
      display="compact"
      accentColor={colors.accent}
      themeVariant={isDark ? 'dark' : 'light'}
      style={styles.compactPicker}
    />
  );
}

function toUtcDate(date: LocalDate | undefined): Date | undefined {
  return date === undefined ? undefined : new Date(date);
}

function DatePicker({ value, minDate, maxDate, onChange, ...props }: DatePickerProps): ReactNode {
  const { formatDate } = useFormatter();
  return (
    <NativePicker
      {...props}
      mode="date"
      value={new Date(value)}
      formattedValue={formatDate(value, 'date')}
      // A native picker displays the nearest bound instead of a value outside its bounds.
      minimumDate={toUtcDate(minDate !== undefined && value < minDate ? value : minDate)}
      maximumDate={toUtcDate(maxDate !== undefined && value > maxDate ? value : maxDate)}
      onChange={({ date }) => onChange(date)}
    />
  );
}

function TimePicker({ value, onChange, ...props }: TimePickerProps): ReactNode {
  const { formatTime } = useFormatter();
  return (
    <NativePicker
      {...props}
      mode="time"
      value={new Date(`2000-01-01T${value}:00Z`)}
      formattedValue={formatTime(value)}
      onChange={({ time }) => onChange(time)}
    />
  );
}

export function createDateTimePicker(): DateTimePicker {
  return { DatePicker, TimePicker };
}

const styles = StyleSheet.create({ compactPicker: { alignSelf: 'flex-start', minHeight: MIN_TOUCH_TARGET } });
