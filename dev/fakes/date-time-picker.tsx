import { localDateSchema, localTimeSchema } from '@pressure-log/core/schema';
import { useState, type ReactNode } from 'react';
import type { DatePickerProps, DateTimePicker } from '../../apps/mobile/src/interfaces/date-time-picker';
import { MIN_TOUCH_TARGET, radius, spacing, typography, useTheme } from '../../apps/mobile/src/ui/theme';

const VALUE_SCHEMAS = { date: localDateSchema, time: localTimeSchema };

function HtmlPicker({
  type,
  label,
  value,
  minDate,
  maxDate,
  onChange,
  testID,
}: DatePickerProps & { type: 'date' | 'time' }): ReactNode {
  const { colors, isDark } = useTheme();
  // An HTML input reports an empty value while the user is typing in it.
  const [incompleteValue, setIncompleteValue] = useState<string | null>(null);

  function handleChange(text: string): void {
    const isComplete = VALUE_SCHEMAS[type].safeParse(text).success;
    setIncompleteValue(isComplete ? null : text);
    if (isComplete) onChange(text);
  }

  return (
    <input
      type={type}
      aria-label={label}
      data-testid={testID}
      value={incompleteValue ?? value}
      min={minDate}
      max={maxDate}
      onChange={(event) => handleChange(event.target.value)}
      onBlur={() => setIncompleteValue(null)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: MIN_TOUCH_TARGET,
        padding: `0 ${spacing.md}px`,
        border: `1px solid ${colors.outline}`,
        borderRadius: radius.control,
        font: `${typography.body.fontSize}px system-ui, sans-serif`,
        color: colors.text,
        background: colors.surface,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}

export function createFakeDateTimePicker(): DateTimePicker {
  return {
    DatePicker: (props) => <HtmlPicker {...props} type="date" />,
    TimePicker: (props) => <HtmlPicker {...props} type="time" />,
  };
}
