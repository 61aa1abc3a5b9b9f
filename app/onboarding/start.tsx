import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StatementHelpRow } from '@/components/import/StatementHelp';
import { ModelStatusBanner } from '@/components/onboarding/ModelStatusBanner';
import { StepHeader } from '@/components/onboarding/StepHeader';
import { StepIntro } from '@/components/onboarding/StepIntro';
import { Button, ListCard, Screen } from '@/components/ui';
import { useStartImport } from '@/hooks/useImportQueue';
import { useCompleteOnboarding } from '@/hooks/useOnboarding';
import { isCurrencyCode } from '@/utils/currencies';

export default function StartStepScreen(): ReactNode {
  const { currency = '' } = useLocalSearchParams<{ currency?: string }>();
  const startImport = useStartImport();
  const completeOnboarding = useCompleteOnboarding();

  function importStatement(): void {
    startImport.submit(undefined, (hasPickedFiles) => {
      if (hasPickedFiles) {
        completeOnboarding.submit(currency);
      }
    });
  }

  if (!isCurrencyCode(currency)) {
    return <Redirect href="/onboarding" />;
  }
  return (
    <Screen
      header={<StepHeader stepNumber={3} />}
      footer={
        <>
          <Button label="Import a statement" onPress={importStatement} />
          <Button
            label="Skip"
            variant="secondary"
            onPress={() => completeOnboarding.submit(currency)}
          />
        </>
      }
    >
      <StepIntro
        icon="document-text"
        title={'Start with\na statement'}
        message="A PDF or CSV from any bank. Three months is enough to find your subscriptions."
      />
      <ListCard>
        <StatementHelpRow />
      </ListCard>
      <ModelStatusBanner />
    </Screen>
  );
}
