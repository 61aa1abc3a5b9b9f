import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeroIcon, Text, useIsShortWindow } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { IconName } from '@/types/icons';

interface StepIntroProps {
  icon: IconName;
  title: string;
  message: string;
}

export function StepIntro({ icon, title, message }: StepIntroProps): ReactNode {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={styles.intro}>
      {!isShortWindow && (
        <View style={styles.icon}>
          <HeroIcon icon={icon} size={96} />
        </View>
      )}
      <Text role="heading" variant="largeTitle" align="center">
        {title}
      </Text>
      <Text color="onSurfaceVariant" align="center" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACING.md, paddingBottom: SPACING.md },
  icon: { paddingTop: SPACING.xxl, paddingBottom: SPACING.md },
  message: { paddingHorizontal: SPACING.md },
});
