import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, OptionSheet, Text, Touchable } from '@/components/ui';
import { MAX_FONT_SCALES, RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { IconName } from '@/types/icons';
import type { IsoMonth } from '@/types/primitives';
import { formatMonth } from '@/utils/formatDate';
import { memoizeByValue } from '@/utils/memoize';

interface MonthSelectorProps {
  month: IsoMonth;
  /** The selectable months, oldest first. */
  months: readonly IsoMonth[];
  onSelectMonth: (month: IsoMonth) => void;
}

interface StepButtonProps extends Pick<MonthSelectorProps, 'onSelectMonth'> {
  icon: IconName;
  label: string;
  targetMonth: IsoMonth | undefined;
}

const MAX_UNSEARCHABLE_MONTH_COUNT = 18;

const toMonthOption = memoizeByValue((month: IsoMonth) => ({
  value: month,
  label: formatMonth(month, 'longMonthYear'),
}));

function StepButton({ icon, label, targetMonth, onSelectMonth }: StepButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={!targetMonth}
      onPress={() => targetMonth && onSelectMonth(targetMonth)}
      style={styles.step}
    >
      <Icon name={icon} size={16} />
    </Touchable>
  );
}

export function MonthSelector({ month, months, onSelectMonth }: MonthSelectorProps): ReactNode {
  const { colors } = useTheme();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const index = months.indexOf(month);
  return (
    <>
      <View
        style={[
          styles.pill,
          { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        ]}
      >
        <StepButton
          icon="chevron-back"
          label="Previous month"
          targetMonth={months[index - 1]}
          onSelectMonth={onSelectMonth}
        />
        <Touchable
          aria-label={`Choose a month, ${formatMonth(month, 'longMonthYear')}`}
          onPress={() => setIsSheetVisible(true)}
          style={styles.month}
        >
          <Text variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALES.control}>
            {formatMonth(month)}
          </Text>
        </Touchable>
        <StepButton
          icon="chevron-forward"
          label="Next month"
          targetMonth={months[index + 1]}
          onSelectMonth={onSelectMonth}
        />
      </View>
      <OptionSheet
        title="Choose a month"
        options={months.map(toMonthOption).reverse()}
        value={month}
        searchPlaceholder={
          months.length > MAX_UNSEARCHABLE_MONTH_COUNT ? 'Search months' : undefined
        }
        isVisible={isSheetVisible}
        onSelect={onSelectMonth}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Yoga widens a content-sized row around a child with `flexGrow`, which would hide Home's title.
  pill: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  step: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  month: { justifyContent: 'center', marginHorizontal: -SPACING.xs },
});
