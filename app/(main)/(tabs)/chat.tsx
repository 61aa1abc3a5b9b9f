import type { ReactNode } from 'react';
import { Screen, ScreenHeader } from '@/components/ui';

export default function ChatScreen(): ReactNode {
  return (
    <Screen isTab header={<ScreenHeader overline="Pocketfold" title="Chat" />}>
      {null}
    </Screen>
  );
}
