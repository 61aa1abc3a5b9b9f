import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ButtonPair, Card } from '@/components/ui';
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
      <ButtonPair
        isCompact
        secondary={{ label: 'Not a transfer', onPress: () => onDecide(false) }}
        primary={{ label: "It's a transfer", onPress: () => onDecide(true) }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.xs },
});
