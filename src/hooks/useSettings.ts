import { updateSettings, type SettingsChange } from '@/services/settings';
import { useServiceMutation, type ServiceMutation } from './useService';

export function useUpdateSettings(): ServiceMutation<SettingsChange> {
  return useServiceMutation(updateSettings);
}
