import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner, Button, IconBadge, ListCard, ListRow, Section, Text } from '@/components/ui';
import { MODEL_STATUS_WORDING } from '@/constants/modelStatusWording';
import { SPACING } from '@/constants/theme';
import { useCurrentThreadId } from '@/hooks/useChat';
import { useRequestModelDownload } from '@/hooks/useModelStatus';
import { openChat } from './openChat';

const ALTERNATIVES = [
  {
    route: '/insights',
    icon: 'bulb-outline',
    title: 'Insights',
    subtitle: 'Where your money is leaking',
  },
  {
    route: '/subscriptions',
    icon: 'repeat',
    title: 'Subscriptions',
    subtitle: 'What you pay for again and again',
  },
  {
    route: '/safe-to-spend',
    icon: 'wallet-outline',
    title: 'Safe to spend',
    subtitle: 'What you can afford before payday',
  },
] as const;

function PrepareModelButton(): ReactNode {
  const requestDownload = useRequestModelDownload();
  return (
    <>
      <Button
        label="Prepare chat"
        icon="sparkles"
        isLoading={requestDownload.isPending}
        onPress={requestDownload.submit}
      />
      <Text variant="caption" color="onSurfaceVariant" align="center">
        Android itself fetches its model. Pocketfold stays offline, and none of your data is sent.
      </Text>
    </>
  );
}

export function ChatOffNotice({
  status,
}: {
  status: keyof typeof MODEL_STATUS_WORDING;
}): ReactNode {
  const { title, reason } = MODEL_STATUS_WORDING[status];
  const threadId = useCurrentThreadId();
  return (
    <ScrollView contentContainerStyle={styles.notice}>
      <Banner
        tone="warning"
        icon={status === 'downloading' ? 'hourglass' : 'information-circle'}
        title={title}
        message={reason}
      />
      {status === 'downloadable' && <PrepareModelButton />}
      <Section title="These work without it">
        <ListCard>
          {ALTERNATIVES.map(({ route, icon, ...texts }) => (
            <ListRow
              key={route}
              {...texts}
              leading={<IconBadge icon={icon} shape="square" />}
              onPress={() => router.navigate(route)}
            />
          ))}
        </ListCard>
      </Section>
      {threadId !== undefined && (
        <Button
          label="Read your last chat"
          variant="secondary"
          onPress={() => openChat(threadId)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
});
