import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Card, Section, Text } from '@/components/ui';
import { MAX_FONT_SCALES, RADIUS, SPACING, type ColorName, type Theme } from '@/constants/theme';
import {
  listMonthCoverage,
  type CoverageLevel,
  type MonthCoverage,
} from '@/domain/accounts/monthCoverage';
import { useSnapshot } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import { formatMonth } from '@/utils/formatDate';
import { groupByKey } from '@/utils/groupByKey';
import { formatList } from '@/utils/text';
import { describeMonthSpan, getCoverageYear } from './describeAccount';

interface CellAppearance {
  label: string;
  fill: ColorName;
  border: ColorName;
  text: ColorName;
}

const MONTH_INITIALS = [...'JFMAMJJASOND'];

/** `outside` is a month before the first statement or after the last. */
const APPEARANCES: Record<CoverageLevel | 'outside', CellAppearance> = {
  full: { label: 'Whole month', fill: 'primary', border: 'primary', text: 'onPrimary' },
  partial: { label: 'Part', fill: 'primaryContainer', border: 'primary', text: 'primary' },
  missing: { label: 'Missing', fill: 'warningContainer', border: 'warning', text: 'warning' },
  outside: { label: '', fill: 'background', border: 'background', text: 'onSurfaceVariant' },
};

function getCellStyle(level: keyof typeof APPEARANCES, { colors }: Theme): ViewStyle {
  return {
    backgroundColor: colors[APPEARANCES[level].fill],
    borderColor: colors[APPEARANCES[level].border],
    borderStyle: level === 'missing' ? 'dashed' : 'solid',
    borderWidth: 1,
  };
}

function describeYear(months: readonly MonthCoverage[]): string {
  return [...groupByKey(months, ({ level }) => level)]
    .map(([level, group]) => {
      const names = group.map(({ month }) => formatMonth(month, 'longMonth'));
      return `${APPEARANCES[level].label}: ${formatList(names)}.`;
    })
    .join(' ');
}

function YearStrip({ year, months }: { year: string; months: MonthCoverage[] }): ReactNode {
  const theme = useTheme();
  const levels = new Map(months.map(({ month, level }) => [Number(month.slice(-2)), level]));
  return (
    <View accessible aria-label={`${year}. ${describeYear(months)}`} style={styles.year}>
      <Text variant="captionStrong">{year}</Text>
      <View style={styles.cells}>
        {MONTH_INITIALS.map((initial, index) => {
          const level = levels.get(index + 1) ?? 'outside';
          return (
            <View key={index} style={[styles.cell, getCellStyle(level, theme)]}>
              <Text
                variant="badge"
                color={APPEARANCES[level].text}
                align="center"
                maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
              >
                {initial}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

export function CoverageSection({ accountId }: { accountId: string }): ReactNode {
  const theme = useTheme();
  const months = listMonthCoverage(useSnapshot(), accountId);
  const legendLevels = (['full', 'partial', 'missing'] as const).filter((level) =>
    months.some((month) => month.level === level),
  );
  if (months.length === 0) {
    return null;
  }
  return (
    <Section title="Months covered" detail={describeMonthSpan(months)}>
      <Card style={styles.card}>
        {[...groupByKey(months, getCoverageYear)].reverse().map(([year, yearMonths]) => (
          <YearStrip key={year} year={year} months={yearMonths} />
        ))}
        <View aria-hidden style={styles.legend}>
          {legendLevels.map((level) => (
            <View key={level} style={styles.legendItem}>
              <View style={[styles.swatch, getCellStyle(level, theme)]} />
              <Text variant="caption" color="onSurfaceVariant">
                {APPEARANCES[level].label}
              </Text>
            </View>
          ))}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  year: { gap: SPACING.xs },
  cells: { flexDirection: 'row', gap: SPACING.xxs },
  cell: { flex: 1, paddingVertical: SPACING.xs, borderRadius: RADIUS.badge / 2 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: SPACING.md, height: SPACING.md, borderRadius: RADIUS.badge / 4 },
});
