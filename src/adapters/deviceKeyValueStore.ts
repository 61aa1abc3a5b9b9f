import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '@/types/files';

export const deviceKeyValueStore: KeyValueStore = {
  setItems: (items) => AsyncStorage.multiSet(Object.entries(items)),
  // On iOS, `AsyncStorage.clear()` rejects when its directory does not exist.
  clear: async () => {
    const keys = await AsyncStorage.getAllKeys();
    if (keys.length > 0) {
      await AsyncStorage.multiRemove(keys);
    }
  },
};
