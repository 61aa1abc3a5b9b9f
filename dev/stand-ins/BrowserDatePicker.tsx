import type { ReactNode } from 'react';
import { FONT_FAMILIES, RADIUS, SPACING } from '@/constants/theme';
import type { DatePickerProps } from '@/types/datePicker';

export function BrowserDatePicker({
  value,
  maximumDate,
  accentColor,
  isDark,
  onChange,
}: DatePickerProps): ReactNode {
  return (
    <input
      type="date"
      aria-label="Calendar"
      required
      defaultValue={value}
      min="1900-01-01"
      max={maximumDate}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        colorScheme: isDark ? 'dark' : 'light',
        fontFamily: FONT_FAMILIES.regular,
        border: `1px solid ${accentColor}`,
        borderRadius: RADIUS.badge,
        padding: SPACING.md,
        marginBottom: SPACING.md,
      }}
    />
  );
}
