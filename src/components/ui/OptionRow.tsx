import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface OptionRowProps {
  label: string;
  description?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  description,
  leading,
  isSelected,
  onPress,
}: OptionRowProps): ReactNode {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={label}
      subtitle={description}
      leading={leading}
      trailing={isSelected && <Icon name="checkmark-circle" size={24} color="primary" />}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
