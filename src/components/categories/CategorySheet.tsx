import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconBadge, Sheet, Text, Touchable, type SheetVisibilityProps } from '@/components/ui';
import { MAX_FONT_SCALES, RADIUS, SPACING } from '@/constants/theme';
import { useTable } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';

interface CategorySheetProps extends SheetVisibilityProps {
  value: string | null;
  /** Lists the income and transfer categories first. */
  isInflow?: boolean;
  message?: string;
  /** Called after `onClose`. */
  onSelect: (categoryId: string) => void;
}

export function CategorySheet({
  value,
  isInflow = false,
  onSelect,
  ...sheetProps
}: CategorySheetProps): ReactNode {
  const { colors } = useTheme();
  const categories = sortBy(
    useTable('categories'),
    ({ kind }) => (kind === 'expense') === isInflow,
  );
  return (
    <Sheet {...sheetProps} title="Choose a category">
      <View role="radiogroup" style={styles.grid}>
        {categories.map(({ id, name, icon, color }) => (
          <Touchable
            key={id}
            role="radio"
            aria-checked={id === value}
            style={[styles.cell, id === value && { backgroundColor: colors.primaryContainer }]}
            onPress={() => {
              sheetProps.onClose();
              onSelect(id);
            }}
          >
            <IconBadge icon={icon} hexColor={color} />
            <Text
              variant="badge"
              color={id === value ? 'primary' : 'onSurface'}
              align="center"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
            >
              {name}
            </Text>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '33.3%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
});
