import AsyncStorage from '@react-native-async-storage/async-storage';

/** Rows of text on the device. Android caps the size of a row, so each holds one record. */
export const deviceRecords = {
  /** Every row whose name starts with `prefix`. */
  async read(prefix: string): Promise<Map<string, string>> {
    const names = (await AsyncStorage.getAllKeys()).filter((name) => name.startsWith(prefix));
    const rows = await AsyncStorage.multiGet(names);
    return new Map(rows.flatMap(([name, text]) => (text === null ? [] : [[name, text] as const])));
  },
  write: (rows: [string, string][]) => AsyncStorage.multiSet(rows),
  remove: (names: string[]) => AsyncStorage.multiRemove(names),
};
