import uniq from 'lodash/uniq';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, IconBadge, Section, Touchable } from '@/components/ui';
import { BUILT_IN_CATEGORIES, CATEGORY_COLORS } from '@/constants/categories';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import type { Category } from '@/types/categories';
import type { IconName } from '@/types/icons';

type CategoryAppearance = Pick<Category, 'icon' | 'color'>;

interface AppearancePickerProps {
  value: CategoryAppearance;
  onChange: (changes: Partial<CategoryAppearance>) => void;
}

const EXTRA_ICONS: IconName[] = [
  'pricetag',
  'paw',
  'happy',
  'cafe',
  'beer',
  'car',
  'bicycle',
  'game-controller',
  'musical-notes',
  'book',
  'shirt',
  'hammer',
  'leaf',
  'medkit',
];

const ICONS = uniq([...EXTRA_ICONS, ...BUILT_IN_CATEGORIES.map(({ icon }) => icon)]);

export function AppearancePicker({ value, onChange }: AppearancePickerProps): ReactNode {
  return (
    <>
      <Section title="Colour">
        <Card style={styles.grid}>
          {Object.entries(CATEGORY_COLORS).map(([colorName, color]) => (
            <Touchable
              key={color}
              role="radio"
              aria-label={colorName}
              aria-checked={color === value.color}
              onPress={() => onChange({ color })}
              style={[styles.cell, styles.colorCell]}
            >
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {color === value.color && <Icon name="checkmark" color="onGradient" />}
              </View>
            </Touchable>
          ))}
        </Card>
      </Section>
      <Section title="Icon">
        <Card style={styles.grid}>
          {ICONS.map((icon) => (
            <Touchable
              key={icon}
              role="radio"
              aria-label={icon}
              aria-checked={icon === value.icon}
              onPress={() => onChange({ icon })}
              style={[styles.cell, styles.iconCell]}
            >
              {icon === value.icon ? (
                <IconBadge icon={icon} hexColor={value.color} />
              ) : (
                <Icon name={icon} color="onSurfaceVariant" />
              )}
            </Touchable>
          ))}
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.md },
  cell: {
    minWidth: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  colorCell: { width: '14.28%' },
  iconCell: { width: '16.66%' },
  swatch: {
    width: 32,
    height: 32,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
