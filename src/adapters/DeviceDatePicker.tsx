import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '@/types/datePicker';
import { toIsoDate, toLocalDate } from '@/utils/dates';

/** An inline calendar on iOS, and the system dialog on Android. */
export function DeviceDatePicker({
  value,
  maximumDate,
  accentColor,
  isDark,
  onChange,
  onClose,
}: DatePickerProps): ReactNode {
  const isDialog = Platform.OS === 'android';
  return (
    <DateTimePicker
      mode="date"
      display={isDialog ? 'default' : 'inline'}
      value={toLocalDate(value)}
      maximumDate={toLocalDate(maximumDate)}
      accentColor={accentColor}
      themeVariant={isDark ? 'dark' : 'light'}
      onDismiss={onClose}
      onValueChange={(_event, date) => {
        if (isDialog) {
          onClose();
        }
        onChange(toIsoDate(date));
      }}
    />
  );
}
