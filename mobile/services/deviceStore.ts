import AsyncStorage from '@react-native-async-storage/async-storage';

/** Lasting storage: many small texts, by key. */
export const deviceStore = {
  async keys(prefix: string): Promise<string[]> {
    const all = await AsyncStorage.getAllKeys();
    return all.filter(key => key.startsWith(prefix));
  },
  async read(keys: string[]): Promise<(string | undefined)[]> {
    if (keys.length === 0) return [];
    const found = new Map(await AsyncStorage.multiGet(keys));
    return keys.map(key => found.get(key) ?? undefined);
  },
  async write(entries: [string, string][]): Promise<void> {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async remove(keys: string[]): Promise<void> {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
