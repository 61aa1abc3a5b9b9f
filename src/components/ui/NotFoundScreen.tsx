import type { ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { navigateBack } from './navigation';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface NotFoundScreenProps {
  /** What the link pointed to, in lower case: `transaction`. */
  subject: string;
  /** The user has just deleted the record on this screen, which stays blank while it closes. */
  isClosing?: boolean;
}

export function NotFoundScreen({ subject, isClosing }: NotFoundScreenProps): ReactNode {
  if (isClosing) {
    return <Screen>{null}</Screen>;
  }
  return (
    <Screen header={<ScreenHeader overline="Pocketfold" title="Not found" navigation="back" />}>
      <EmptyState
        icon="search"
        tone="neutral"
        title={`This ${subject} isn't here`}
        message="It may have been deleted, or the link is out of date."
      >
        <Button label="Go back" onPress={navigateBack} />
      </EmptyState>
    </Screen>
  );
}
