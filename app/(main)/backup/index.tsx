import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { BackupContents } from '@/components/backup/BackupContents';
import { Button, EmptyState, Screen, ScreenHeader, Section } from '@/components/ui';
import { useSnapshot } from '@/hooks/useStore';

export default function BackupScreen(): ReactNode {
  const snapshot = useSnapshot();
  return (
    <Screen
      header={<ScreenHeader overline="Your data" title="Back up and restore" navigation="back" />}
    >
      <EmptyState
        icon="shield-checkmark"
        title="A backup that you hold"
        message="Your data is kept out of cloud backups, so this encrypted file is the only way to move it to a new phone."
      >
        <Button label="Back up" onPress={() => router.navigate('/backup/new')} />
        <Button label="Restore" variant="secondary" onPress={() => router.navigate('/restore')} />
      </EmptyState>
      <Section title="On this phone">
        <BackupContents snapshot={snapshot} />
      </Section>
    </Screen>
  );
}
