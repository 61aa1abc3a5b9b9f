import type { ReactNode } from 'react';
import { Banner } from '@/components/ui';
import { MODEL_STATUS_WORDING } from '@/constants/modelStatusWording';
import { useModelStatus } from '@/hooks/useModelStatus';

export function ModelStatusBanner(): ReactNode {
  const status = useModelStatus();
  if (status === undefined || status === 'available') {
    return null;
  }
  const { title, reason } = MODEL_STATUS_WORDING[status];
  const nextStep = status === 'downloadable' ? ' Tap Prepare chat on the Chat tab.' : '';
  return (
    <Banner
      tone="warning"
      icon="information-circle"
      title={title}
      message={`${reason}${nextStep} Import and charts still work.`}
    />
  );
}
