import type { IsoDate } from './primitives';

/** The picker is visible while it is mounted. */
export interface DatePickerProps {
  value: IsoDate;
  maximumDate: IsoDate;
  accentColor: string;
  isDark: boolean;
  onChange: (date: IsoDate) => void;
  /** Called when a picker that has its own dialog closes. */
  onClose: () => void;
}
