import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import { useFormatter } from '../i18n/use-formatter';
import type { DatePickerProps, DateTimePicker, TimePickerProps } from '../interfaces/date-time-picker';
import { useTimeZone } from '../services/hooks';
import { Button, MIN_TOUCH_TARGET, useTheme } from '../ui';
import { toDatePickerValues, toTimePickerValues, type PickerValues } from './picker-values';

interface NativePickerProps {
  label: string;
  values: PickerValues;
  formattedValue: string;
  testID?: string;
}

function NativePicker({ label, values, formattedValue, testID }: NativePickerProps): ReactNode {
  const { colors, isDark } = useTheme();
  if (Platform.OS === 'android') {
    return (
      <Button
        testID={testID}
        variant="secondary"
        label={formattedValue}
        aria-label={`${label}, ${formattedValue}`}
        onPress={() => DateTimePickerAndroid.open({ ...values, is24Hour: uses24HourClock() })}
      />
    );
  }
  return (
    <NativeDateTimePicker
      {...values}
      testID={testID}
      accessibilityLabel={label}
      display="compact"
      accentColor={colors.accent}
      themeVariant={isDark ? 'dark' : 'light'}
      style={styles.compactPicker}
    />
  );
}

function DatePicker(props: DatePickerProps): ReactNode {
  const { formatDate } = useFormatter();
  const values = toDatePickerValues(props, useTimeZone());
  return <NativePicker {...props} values={values} formattedValue={formatDate(props.value, 'date')} />;
}

function TimePicker(props: TimePickerProps): ReactNode {
  const { formatTime } = useFormatter();
  return <NativePicker {...props} values={toTimePickerValues(props)} formattedValue={formatTime(props.value)} />;
}

export function createDateTimePicker(): DateTimePicker {
  return { DatePicker, TimePicker };
}

const styles = StyleSheet.create({ compactPicker: { alignSelf: 'flex-start', minHeight: MIN_TOUCH_TARGET } });
