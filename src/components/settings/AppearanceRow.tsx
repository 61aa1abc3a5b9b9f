import { useState, type ReactNode } from 'react';
import { IconBadge, OptionSheet, type Option } from '@/components/ui';
import { useUpdateSettings } from '@/hooks/useSettings';
import { useTable } from '@/hooks/useStore';
import type { Appearance } from '@/types/settings';
import { SettingsRow } from './SettingsRow';

const OPTIONS: Option<Appearance>[] = [
  {
    value: 'system',
    label: 'System',
    description: 'Follows your phone',
    leading: <IconBadge icon="phone-portrait-outline" shape="square" />,
  },
  { value: 'light', label: 'Light', leading: <IconBadge icon="sunny-outline" shape="square" /> },
  { value: 'dark', label: 'Dark', leading: <IconBadge icon="moon-outline" shape="square" /> },
];

export function AppearanceRow(): ReactNode {
  const settings = useTable('settings');
  const updateSettings = useUpdateSettings();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <SettingsRow
        icon="contrast-outline"
        title="Appearance"
        trailing={OPTIONS.find(({ value }) => value === settings.appearance)?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Appearance"
        options={OPTIONS}
        value={settings.appearance}
        onSelect={(appearance) => updateSettings.submit({ appearance })}
      />
    </>
  );
}
