import { expect, it, vi } from 'vitest';
import { toDatePickerValues, toTimePickerValues } from './picker-values';

it.each([
  ['Asia/Tokyo', '2027-03-14T03:00:00.000Z'],
  ['America/Denver', '2027-03-14T18:00:00.000Z'],
  ['Pacific/Kiritimati', '2027-03-13T22:00:00.000Z'],
])('represents a date by its noon in %s, and maps it back', (timeZone, expected) => {
  const onChange = vi.fn();
  const { value, onValueChange } = toDatePickerValues({ value: '2027-03-14', onChange }, timeZone);
  expect(value.toISOString()).toBe(expected);
  onValueChange({}, value);
  expect(onChange.mock.calls).toEqual([['2027-03-14']]);
});

it.each([
  ['2027-01-15', ['2027-01-10', '2027-01-20']],
  ['2026-06-01', ['2026-06-01', '2027-01-20']],
  ['2027-01-21', ['2027-01-10', '2027-01-21']],
])('includes the value %s in the bounds', (value, expected) => {
  const values = toDatePickerValues({ value, minDate: '2027-01-10', maxDate: '2027-01-20' }, 'UTC');
  expect([values.minimumDate, values.maximumDate]).toEqual(expected.map((date) => new Date(`${date}T12:00Z`)));
});

it.each(['00:00', '02:30', '23:59'])('keeps the time %s', (time) => {
  const onChange = vi.fn();
  const { value, timeZoneName, onValueChange } = toTimePickerValues({ value: time, onChange });
  expect(value.toLocaleTimeString('en-GB', { timeZone: timeZoneName })).toBe(`${time}:00`);
  onValueChange({}, value);
  expect(onChange.mock.calls).toEqual([[time]]);
});
