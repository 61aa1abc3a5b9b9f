import type { ReactNode } from 'react';
import { RuleForm } from '@/components/rules/RuleForm';

export default function NewRuleScreen(): ReactNode {
  return <RuleForm />;
}
