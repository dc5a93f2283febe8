import AsyncStorage from '@react-native-async-storage/async-storage';

/** Android cannot read back a row over 2 MB, and a character takes up to 4 bytes. */
const ROW = /.{1,250000}/gsu;

const rowKeys = (key: string, count: number) => Array.from({ length: count }, (_, row) => `${key}.${row}`);

const storedRowKeys = async (key: string) => rowKeys(key, Number(await AsyncStorage.getItem(key)));

/** Spreads a long text over several rows. The key's own row holds their number. */
export const splitStorage = {
  async getItem(key: string) {
    const keys = await storedRowKeys(key);
    if (keys.length === 0) return null;
    return (await AsyncStorage.multiGet(keys)).map(([, text]) => text).join('');
  },

  async setItem(key: string, text: string) {
    const rows = (text.match(ROW) ?? []).map((part, row): [string, string] => [`${key}.${row}`, part]);
    const surplus = (await storedRowKeys(key)).slice(rows.length);
    await AsyncStorage.multiSet([...rows, [key, String(rows.length)]]);
    if (surplus.length > 0) await AsyncStorage.multiRemove(surplus);
  },

  async removeItem(key: string) {
    await AsyncStorage.multiRemove([key, ...(await storedRowKeys(key))]);
  },
};
