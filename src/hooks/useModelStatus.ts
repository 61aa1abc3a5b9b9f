import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { recordModelAvailability } from '@/services/modelStatus';
import type { ModelStatus } from '@/types/languageModel';
import { useDependencies } from './useDependencies';
import { useServiceMutation, type ServiceMutation } from './useService';

const MODEL_STATUS_QUERY_KEY = ['modelStatus'];
const DOWNLOAD_POLL_INTERVAL_MS = 5000;

/** Undefined until the first check ends. Checks again whenever the app enters the foreground. */
export function useModelStatus(): ModelStatus | undefined {
  const { languageModel } = useDependencies();
  const { data } = useQuery({
    queryKey: MODEL_STATUS_QUERY_KEY,
    queryFn: () => languageModel.getStatus(),
    refetchInterval: ({ state }) => state.data === 'downloading' && DOWNLOAD_POLL_INTERVAL_MS,
  });
  return data;
}

/** Keeps the `modelAvailable` setting equal to the model's status. */
export function useModelAvailabilitySync(): void {
  const status = useModelStatus();
  const { mutate } = useServiceMutation(recordModelAvailability);
  useEffect(() => {
    if (status) {
      mutate(status === 'available');
    }
  }, [status, mutate]);
}

export function useRequestModelDownload(): ServiceMutation {
  const queryClient = useQueryClient();
  return useServiceMutation(async ({ languageModel }) => {
    await languageModel.requestDownload();
    await queryClient.invalidateQueries({ queryKey: MODEL_STATUS_QUERY_KEY });
  });
}
