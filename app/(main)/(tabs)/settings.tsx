import type { ReactNode } from 'react';
import { Screen, ScreenHeader } from '@/components/ui';

export default function SettingsScreen(): ReactNode {
  return (
    <Screen isTab header={<ScreenHeader overline="Pocketfold" title="Settings" />}>
      {null}
    </Screen>
  );
}
