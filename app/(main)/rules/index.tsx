import { router } from 'expo-router';
import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';
import {
  Button,
  EmptyState,
  IconBadge,
  IconButton,
  ListCardSegment,
  ListRow,
  Screen,
  ScreenHeader,
  ScreenList,
} from '@/components/ui';
import { useTable } from '@/hooks/useStore';
import type { Rule } from '@/types/categories';
import { getRecord } from '@/utils/records';
import { formatCount } from '@/utils/text';

function openNewRule(): void {
  router.navigate('/rules/new');
}

function RuleRow({ rule }: { rule: Rule }): ReactNode {
  const category = getRecord(useTable('categories'), rule.categoryId);
  return (
    <ListRow
      title={`“${rule.merchantPattern}”`}
      subtitle={`${category.name} · ${formatCount(rule.hits, 'match', 'matches')}`}
      leading={<IconBadge icon={category.icon} hexColor={category.color} />}
      onPress={() => router.navigate(`/rules/${rule.id}`)}
    />
  );
}

export default function RulesScreen(): ReactNode {
  const rules = sortBy(useTable('rules'), ({ merchantPattern }) => merchantPattern);
  const header = (
    <ScreenHeader overline="Settings" title="Rules" navigation="back">
      <IconButton icon="add" label="Add rule" variant="primary" onPress={openNewRule} />
    </ScreenHeader>
  );
  return (
    <Screen isScrollable={false} header={header}>
      <ScreenList
        data={rules}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ListCardSegment isFirst={index === 0} isLast={index === rules.length - 1}>
            <RuleRow rule={item} />
          </ListCardSegment>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="git-branch"
            title="No rules yet"
            message="Change a transaction's category and choose “Apply to all”. Pocketfold remembers it here."
          >
            <Button label="Add a rule yourself" variant="secondary" onPress={openNewRule} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
