import { format } from 'date-fns/format';
import range from 'lodash/range';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, OptionRow, Sheet, showSuccessToast, Text, Touchable } from '@/components/ui';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useUpdateSettings } from '@/hooks/useSettings';
import { useTable } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import { formatDate } from '@/utils/formatDate';
import { SettingsRow } from './SettingsRow';

const DAYS_OF_MONTH = range(1, 32);

/** Returns `25th`. January has every day of the month. */
function formatOrdinalDay(day: number): string {
  return format(new Date(2000, 0, day), 'do');
}

interface DayGridProps {
  value: number | null;
  onSelect: (day: number) => void;
}

function DayGrid({ value, onSelect }: DayGridProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.grid}>
      {DAYS_OF_MONTH.map((day) => (
        <Touchable
          key={day}
          role="radio"
          aria-label={formatOrdinalDay(day)}
          aria-checked={day === value}
          onPress={() => onSelect(day)}
          style={styles.cell}
        >
          <View
            style={[
              styles.circle,
              { backgroundColor: day === value ? colors.primary : colors.surfaceVariant },
            ]}
          >
            <Text variant="amount" color={day === value ? 'onPrimary' : 'onSurface'}>
              {day}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

export function PaydayRow(): ReactNode {
  const { paydayDay } = useTable('settings');
  const salary = useTable('salary');
  const updateSettings = useUpdateSettings();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function savePayday(day: number | null): void {
    updateSettings.submit({ paydayDay: day }, () => {
      setIsSheetVisible(false);
      showSuccessToast('Payday saved');
    });
  }

  return (
    <>
      <SettingsRow
        icon="calendar-outline"
        title="Payday"
        trailing={paydayDay === null ? 'Automatic' : formatOrdinalDay(paydayDay)}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Payday"
        message="Safe to spend runs until this day. Pick 31 for the last day of every month."
      >
        <View>
          <OptionRow
            label="Automatic"
            description={
              salary
                ? `From your salary, last paid ${formatDate(salary.lastDate)}`
                : 'Calendar months, until a salary is found'
            }
            isSelected={paydayDay === null}
            onPress={() => savePayday(null)}
          />
          <Divider />
        </View>
        <DayGrid value={paydayDay} onSelect={savePayday} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs },
  // Seven columns, or fewer where seven touch targets do not fit.
  cell: { width: '14.28%', minWidth: SIZES.touchTarget + SPACING.xxs, alignItems: 'center' },
  circle: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
