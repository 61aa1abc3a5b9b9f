import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipGroup, Section } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { listPreviewRows } from '@/domain/statements/import/listPreviewRows';
import type { ImportReview } from '@/services/import/importReview';
import { formatCount } from '@/utils/text';
import { PreviewRows } from '../PreviewRows';

export function FirstRows({ review }: { review: ImportReview }): ReactNode {
  const { plans, categorizeRow } = review;
  const [selectedIndex, setSelectedIndex] = useState(0);
  const planIndex = Math.min(selectedIndex, plans.length - 1);
  const plan = plans[planIndex];
  const rows = useMemo(
    () => (plan ? listPreviewRows(plan, categorizeRow) : []),
    [plan, categorizeRow],
  );
  const rowCount = plan?.section.rows.length ?? 0;
  const countText = formatCount(rowCount, 'row');
  return (
    <Section
      title={rows.length < rowCount ? `First ${rows.length} of ${countText}` : countText}
      action={{ label: 'Looks wrong?', onPress: () => router.navigate('/import/columns') }}
    >
      <View style={styles.content}>
        {plans.length > 1 && (
          <ChipGroup
            options={plans.map(({ account }, index) => ({ value: index, label: account.name }))}
            value={planIndex}
            onChange={setSelectedIndex}
          />
        )}
        <PreviewRows rows={rows} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
