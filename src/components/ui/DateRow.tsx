import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useDependencies } from '@/hooks/useDependencies';
import { useTheme } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';
import type { IsoDate } from '@/types/primitives';
import { formatDate } from '@/utils/formatDate';
import { ValueRow } from './ValueRow';

interface DateRowProps {
  label: string;
  value: IsoDate;
  onChange: (date: IsoDate) => void;
}

/** Opens the platform's date picker, for dates up to today. */
export function DateRow({ label, value, onChange }: DateRowProps): ReactNode {
  const { DatePicker } = useDependencies();
  const { colors, isDark } = useTheme();
  const today = useToday();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerVisible(!isPickerVisible);
  }

  return (
    <View>
      <ValueRow label={label} value={formatDate(value, 'dayMonthYear')} onPress={togglePicker} />
      {isPickerVisible && (
        <DatePicker
          value={value}
          maximumDate={today}
          accentColor={colors.primary}
          isDark={isDark}
          onChange={onChange}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
    </View>
  );
}
