import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { TransferPair } from '@/domain/cash-flow/transfers/transferEvidence';
import { TransferSides } from './TransferSides';

interface SuggestionCardProps {
  pair: TransferPair;
  onDecide: (isTransfer: boolean) => void;
}

export function SuggestionCard({ pair, onDecide }: SuggestionCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <TransferSides pair={pair} />
      <View style={styles.actions}>
        <Button
          isCompact
          label="Not a transfer"
          variant="secondary"
          onPress={() => onDecide(false)}
          style={styles.action}
        />
        <Button
          isCompact
          label="It's a transfer"
          onPress={() => onDecide(true)}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
