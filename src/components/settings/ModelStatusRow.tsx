import type { ReactNode } from 'react';
import { Badge, openTab } from '@/components/ui';
import { MODEL_STATUS_WORDING } from '@/constants/modelStatusWording';
import type { Tone } from '@/constants/theme';
import { useModelStatus } from '@/hooks/useModelStatus';
import type { ModelStatus } from '@/types/languageModel';
import { SettingsRow } from './SettingsRow';

const STATUS_BADGES: Record<ModelStatus, { label: string; tone: Tone }> = {
  available: { label: 'Ready', tone: 'success' },
  downloadable: { label: 'Not set up', tone: 'warning' },
  downloading: { label: 'Preparing', tone: 'warning' },
  disabled: { label: 'Off', tone: 'neutral' },
  unsupported: { label: 'Off', tone: 'neutral' },
};

function describeStatus(status: ModelStatus | undefined): string {
  if (status === undefined) {
    return 'Checking…';
  }
  if (status === 'available') {
    return 'Chat runs on this phone';
  }
  const { title, reason } = MODEL_STATUS_WORDING[status];
  return `${title}. ${reason}`;
}

export function ModelStatusRow(): ReactNode {
  const status = useModelStatus();
  return (
    <SettingsRow
      accessible
      icon="sparkles-outline"
      title="On-device AI"
      titleAccessory={status && <Badge {...STATUS_BADGES[status]} />}
      subtitle={describeStatus(status)}
      onPress={status === 'downloadable' ? () => openTab('/chat') : undefined}
    />
  );
}
