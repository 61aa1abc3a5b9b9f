import { useState, type ReactNode } from 'react';
import { EraseSheet } from './EraseSheet';
import { SettingsRow } from './SettingsRow';

export function EraseRow(): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <SettingsRow
        icon="trash-outline"
        title="Erase all data"
        isDestructive
        hasChevron={false}
        onPress={() => setIsSheetVisible(true)}
      />
      <EraseSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
