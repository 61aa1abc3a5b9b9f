import type { ReactNode } from 'react';
import { FirstImportPrompt } from '@/components/home/FirstImportPrompt';
import { Screen, ScreenHeader } from '@/components/ui';

export default function HomeScreen(): ReactNode {
  return (
    <Screen isTab header={<ScreenHeader overline="Pocketfold" title="Home" />}>
      <FirstImportPrompt />
    </Screen>
  );
}
