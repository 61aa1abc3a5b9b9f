import {
  createContext,
  use,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const OpenDialogCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Hides the screens from screen readers while a dialog is open. Paper does so on iOS only. */
export function DialogHost({ children }: { children: ReactNode }): ReactNode {
  const [openDialogCount, setOpenDialogCount] = useState(0);
  return (
    <OpenDialogCountContext value={setOpenDialogCount}>
      {/* A flattened view would be created, and its children moved, when `aria-hidden` changes. */}
      <View collapsable={false} aria-hidden={openDialogCount > 0} style={styles.screens}>
        {children}
      </View>
    </OpenDialogCountContext>
  );
}

export function useRegisterDialog(isVisible: boolean): void {
  const setOpenDialogCount = use(OpenDialogCountContext);
  // Unlike a passive effect, a layout effect is also cleaned up when its screen is frozen.
  useLayoutEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    setOpenDialogCount?.((count) => count + 1);
    return () => setOpenDialogCount?.((count) => count - 1);
  }, [isVisible, setOpenDialogCount]);
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
