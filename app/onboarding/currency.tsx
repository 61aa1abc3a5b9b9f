import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CurrencyList } from '@/components/currency/CurrencyList';
import { StepHeader } from '@/components/onboarding/StepHeader';
import { Button, Screen, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useDefaultCurrency } from '@/hooks/useOnboarding';

export default function CurrencyStepScreen(): ReactNode {
  const [currency, setCurrency] = useState(useDefaultCurrency());
  // On a small phone, the introduction would leave no room for search results.
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <Screen
      isScrollable={false}
      header={<StepHeader stepNumber={2} />}
      footer={
        <Button
          label={`Continue with ${currency}`}
          onPress={() => router.navigate({ pathname: '/onboarding/start', params: { currency } })}
        />
      }
    >
      {!isKeyboardVisible && (
        <View style={styles.intro}>
          <Text role="heading" variant="largeTitle">
            Your home currency
          </Text>
          <Text color="onSurfaceVariant">Totals are shown in it. You can change it later.</Text>
        </View>
      )}
      <CurrencyList value={currency} onChange={setCurrency} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
});
