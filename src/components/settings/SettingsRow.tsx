import type { ComponentProps, ReactNode } from 'react';
import { IconBadge, ListRow } from '@/components/ui';
import type { IconName } from '@/types/icons';

interface SettingsRowProps extends ComponentProps<typeof ListRow> {
  icon: IconName;
  isDestructive?: boolean;
}

export function SettingsRow({ icon, isDestructive, ...rowProps }: SettingsRowProps): ReactNode {
  return (
    <ListRow
      leading={<IconBadge icon={icon} shape="square" tone={isDestructive ? 'error' : 'primary'} />}
      titleColor={isDestructive ? 'error' : undefined}
      {...rowProps}
    />
  );
}
