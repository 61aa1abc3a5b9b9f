import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeroIcon, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { IconName } from '@/types/icons';

interface StepIntroProps {
  icon: IconName;
  title: string;
  message: string;
}

export function StepIntro({ icon, title, message }: StepIntroProps): ReactNode {
  return (
    <View style={styles.intro}>
      <HeroIcon icon={icon} size={96} />
      <Text role="heading" variant="largeTitle" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="onSurfaceVariant" align="center" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACING.md, paddingTop: SPACING.xxl, paddingBottom: SPACING.md },
  title: { marginTop: SPACING.md },
  message: { paddingHorizontal: SPACING.md },
});
