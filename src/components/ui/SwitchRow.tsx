import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      title={label}
      subtitle={description}
      trailing={<Switch accessibilityLabel={label} value={value} onValueChange={onChange} />}
    />
  );
}
