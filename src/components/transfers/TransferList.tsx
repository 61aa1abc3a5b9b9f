import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCardSegment, ScreenList, Section, showSuccessToast, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { findDecision } from '@/domain/cash-flow/transfers/transferCandidates';
import type { TransferStatus } from '@/domain/cash-flow/transfers/transferReview';
import { useSnapshot } from '@/hooks/useStore';
import { useDecideTransfer } from '@/hooks/useTransfers';
import { groupDigits } from '@/utils/text';
import { SuggestionCard } from './SuggestionCard';
import type { TransferEntry } from './transferEntries';
import { TransferRow } from './TransferRow';
import { TransferSheet } from './TransferSheet';

interface TransferItemProps {
  entry: TransferEntry;
  onOpen: () => void;
  onDecide: (isTransfer: boolean) => void;
}

const SECTION_TITLES: Record<TransferStatus, string> = {
  suggested: 'Are these transfers?',
  paired: 'Paired',
  rejected: 'Not transfers',
};

function TransferItem({ entry, onOpen, onDecide }: TransferItemProps): ReactNode {
  const { pair, status, sectionIndex, sectionSize } = entry;
  const isFirst = sectionIndex === 0;
  const isLast = sectionIndex === sectionSize - 1;
  return (
    <View style={(isLast || status === 'suggested') && styles.cardEnd}>
      {isFirst && (
        <Section title={SECTION_TITLES[status]} detail={groupDigits(String(sectionSize))} />
      )}
      {status === 'suggested' ? (
        <SuggestionCard pair={pair} onDecide={onDecide} />
      ) : (
        <ListCardSegment isFirst={isFirst} isLast={isLast}>
          <TransferRow entry={entry} onPress={onOpen} />
        </ListCardSegment>
      )}
    </View>
  );
}

export function TransferList({ entries }: { entries: readonly TransferEntry[] }): ReactNode {
  const snapshot = useSnapshot();
  const decideTransfer = useDecideTransfer();
  const [openedEntry, setOpenedEntry] = useState<TransferEntry | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openEntry(entry: TransferEntry): void {
    setOpenedEntry(entry);
    setIsSheetVisible(true);
  }

  function saveDecision({ pair }: TransferEntry, isTransfer: boolean): void {
    const ids = { outflowId: pair.outflow.id, inflowId: pair.inflow.id };
    const previousDecision = findDecision(snapshot, pair);
    decideTransfer.submit({ ...ids, isTransfer }, () =>
      showSuccessToast(isTransfer ? 'Paired as a transfer' : "These won't be paired", {
        label: 'Undo',
        onPress: () => decideTransfer.mutate({ ...ids, isTransfer: previousDecision }),
      }),
    );
  }

  return (
    <>
      <ScreenList
        data={entries}
        keyExtractor={({ pair, status }) => `${status} ${pair.outflow.id} ${pair.inflow.id}`}
        getItemType={({ status }) => status}
        renderItem={({ item }) => (
          <TransferItem
            entry={item}
            onOpen={() => openEntry(item)}
            onDecide={(isTransfer) => saveDecision(item, isTransfer)}
          />
        )}
        ListHeaderComponent={
          <Text color="onSurfaceVariant" style={styles.intro}>
            Moves between your accounts and card repayments are not spending or income.
          </Text>
        }
      />
      {openedEntry && (
        <TransferSheet
          entry={openedEntry}
          isVisible={isSheetVisible}
          onDecide={(isTransfer) => saveDecision(openedEntry, isTransfer)}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  intro: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.md },
  cardEnd: { paddingBottom: SPACING.md },
});
