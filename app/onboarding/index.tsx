import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StepHeader } from '@/components/onboarding/StepHeader';
import { StepIntro } from '@/components/onboarding/StepIntro';
import { Button, IconBadge, ListCard, ListRow, Screen, TextButton } from '@/components/ui';

const PRIVACY_POINTS = [
  {
    icon: 'cloud-offline-outline',
    title: 'Nothing is uploaded',
    subtitle: 'It all works in airplane mode',
  },
  {
    icon: 'person-remove-outline',
    title: 'No account, no tracking',
    subtitle: 'And no bank login to hand over',
  },
  { icon: 'trash-outline', title: 'Yours to erase', subtitle: 'Wipe everything at any time' },
] as const;

export default function PrivacyStepScreen(): ReactNode {
  return (
    <Screen
      header={<StepHeader stepNumber={1} />}
      footer={<Button label="Continue" onPress={() => router.navigate('/onboarding/currency')} />}
    >
      <StepIntro
        icon="lock-closed"
        title={'Your money stays\non your phone'}
        message="Pocketfold reads your bank statements and answers your questions, right here."
      />
      <ListCard>
        {PRIVACY_POINTS.map(({ icon, ...text }) => (
          <ListRow key={icon} {...text} leading={<IconBadge icon={icon} shape="square" />} />
        ))}
      </ListCard>
      <TextButton
        label="New phone? Restore a backup"
        onPress={() => router.navigate('/onboarding/restore')}
        isCentered
      />
    </Screen>
  );
}
