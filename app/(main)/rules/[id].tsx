import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { RuleForm } from '@/components/rules/RuleForm';
import { NotFoundScreen } from '@/components/ui';
import { useTable } from '@/hooks/useStore';
import { findRecord } from '@/utils/records';

export default function EditRuleScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Read once, so that the form stays mounted while it closes after a delete.
  const [rule] = useState(findRecord(useTable('rules'), id));
  return rule ? <RuleForm rule={rule} /> : <NotFoundScreen subject="rule" />;
}
