import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { openSubscription } from '@/components/subscriptions/openSubscription';
import { openTransactions } from '@/components/transactions/openTransactions';
import {
  Button,
  Divider,
  openTab,
  runAfterSheetCloses,
  Sheet,
  ValueRow,
  type SheetVisibilityProps,
} from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useToday } from '@/hooks/useToday';
import type { AnswerFacts, FigureLink } from '@/types/chat';
import { formatNearbyDate } from '@/utils/formatNearbyDate';

interface BasedOnSheetProps extends SheetVisibilityProps {
  facts: AnswerFacts;
}

function openLink(link: FigureLink, title: string): void {
  if (link.screen === 'transactions') {
    openTransactions(title, link.filter);
  } else if (link.screen === 'subscription') {
    openSubscription(link.id);
  } else if (link.screen === 'net-worth') {
    openTab('/net-worth');
  } else {
    router.navigate(`/${link.screen}`);
  }
}

export function BasedOnSheet({
  facts: { figures, asOfDate },
  isVisible,
  onClose,
}: BasedOnSheetProps): ReactNode {
  const today = useToday();
  const sourceText = asOfDate ? ` from statements up to ${formatNearbyDate(asOfDate, today)}` : '';

  function followLink(link: FigureLink, title: string): void {
    onClose();
    runAfterSheetCloses(() => openLink(link, title));
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title="Based on"
      message={`Worked out on this phone${sourceText}`}
      footer={<Button label="Close" variant="secondary" onPress={onClose} />}
    >
      <View>
        {figures.map(({ link, ...figure }, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <View style={!link && styles.unlinkedRow}>
              <ValueRow {...figure} onPress={link && (() => followLink(link, figure.label))} />
            </View>
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Takes the width of a chevron, so that all values line up.
  unlinkedRow: { paddingRight: SPACING.xxl },
});
