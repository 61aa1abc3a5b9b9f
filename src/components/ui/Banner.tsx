import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, TONES, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { IconName } from '@/types/icons';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-circle',
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  error: 'close-circle',
};

interface BannerProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  onPress?: () => void;
}

export function Banner({
  tone,
  title,
  message,
  icon = TONE_ICONS[tone],
  onPress,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const color = TONES[tone].content;
  const style = [styles.banner, { backgroundColor: colors[TONES[tone].container] }];
  const content = (
    <>
      <Icon name={icon} size={22} color={color} />
      <View style={styles.text}>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="caption" color={color}>
            {message}
          </Text>
        )}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
      <Icon name="chevron-forward" size={16} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
  },
  text: { flex: 1, gap: SPACING.xxs },
});
