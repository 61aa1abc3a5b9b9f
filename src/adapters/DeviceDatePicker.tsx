import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DatePickerProps } from '@/types/datePicker';
import { toIsoDate, toLocalDate } from '@/utils/dates';

/** The library's component reopens the dialog at each render, which resets the user's selection. */
function AndroidDateDialog({ value, maximumDate, onChange, onClose }: DatePickerProps): ReactNode {
  const selectDate = useEffectEvent((date: Date) => {
    onClose();
    onChange(toIsoDate(date));
  });
  const dismissDialog = useEffectEvent(onClose);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalDate(value),
      maximumDate: toLocalDate(maximumDate),
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: () => dismissDialog(),
    });
  }, [value, maximumDate]);

  return null;
}

function IosCalendar({
  value,
  maximumDate,
  accentColor,
  isDark,
  onChange,
}: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={toLocalDate(value)}
      maximumDate={toLocalDate(maximumDate)}
      accentColor={accentColor}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => onChange(toIsoDate(date))}
      style={styles.calendar}
    />
  );
}

export const DeviceDatePicker = Platform.OS === 'android' ? AndroidDateDialog : IosCalendar;

const styles = StyleSheet.create({
  // The calendar sets its own width, which can exceed a card's content width on a small phone.
  calendar: { alignSelf: 'center' },
});
